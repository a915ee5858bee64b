import type { LocalModel } from '@weft/domain';

import { defineDevSetting } from '../dev-settings';

const getModelAvailability = defineDevSetting({
  name: 'model',
  label: 'On-device model',
  options: ['available', 'unavailable'],
});

function assertModelAvailable(): void {
  if (getModelAvailability() === 'unavailable')
    throw new Error('The model setting is "unavailable"');
}

/** While the `model` setting is 'unavailable', loading fails, and so does a model that has loaded. */
export function createAdjustableModelLoader(loadLocalModel: () => Promise<LocalModel>) {
  return async (): Promise<LocalModel> => {
    assertModelAvailable();
    return new Proxy(await loadLocalModel(), {
      get(model, property) {
        assertModelAvailable();
        return Reflect.get(model, property);
      },
    });
  };
}
