import type { PhotoPicker } from '@weft/domain';
import * as ImagePicker from 'expo-image-picker';

const listUris = ({ assets }: ImagePicker.ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

export const expoPhotoPicker: PhotoPicker = {
  // The system's library picker needs no permission.
  isDenied: async (source) =>
    source === 'camera' && (await ImagePicker.getCameraPermissionsAsync()).status === 'denied',
  async pickPhotos(source, maxCount) {
    if (source === 'library') {
      return listUris(
        await ImagePicker.launchImageLibraryAsync({
          allowsMultipleSelection: maxCount > 1,
          selectionLimit: maxCount,
          orderedSelection: true,
        }),
      );
    }
    const { granted } = await ImagePicker.requestCameraPermissionsAsync();
    return granted ? listUris(await ImagePicker.launchCameraAsync()) : [];
  },
  async takePendingPhotos() {
    const result = await ImagePicker.getPendingResultAsync();
    return result && 'assets' in result ? listUris(result) : [];
  },
};
