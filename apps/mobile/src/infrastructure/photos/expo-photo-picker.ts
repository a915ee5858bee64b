import type { PhotoPicker } from '@weft/domain';
import * as ImagePicker from 'expo-image-picker';

const listUris = ({ assets }: ImagePicker.ImagePickerResult) => assets?.map(({ uri }) => uri) ?? [];

export const expoPhotoPicker: PhotoPicker = {
  async isDenied(source) {
    // The system's library picker needs no permission.
    if (source === 'library') return false;
    // On Android, `status` is also 'denied' after a one-time grant has expired.
    const { granted, canAskAgain } = await ImagePicker.getCameraPermissionsAsync();
    return !granted && !canAskAgain;
  },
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
