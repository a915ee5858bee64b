import type { PhotoPicker, PhotoSource } from '@weft/domain';

import { defineDevSetting } from '../dev-settings';

const options = ['granted', 'denied'] as const;
const permissionGetters = {
  camera: defineDevSetting({ name: 'cameraPermission', label: 'Permission: camera', options }),
  library: defineDevSetting({ name: 'libraryPermission', label: 'Permission: photos', options }),
};

/** Takes the permissions from the dev settings. */
export function createAdjustablePhotoPicker(picker: PhotoPicker): PhotoPicker {
  const isDenied = async (source: PhotoSource) => permissionGetters[source]() === 'denied';
  return {
    ...picker,
    isDenied,
    pickPhotos: async (source, maxCount) =>
      (await isDenied(source)) ? [] : picker.pickPhotos(source, maxCount),
  };
}
