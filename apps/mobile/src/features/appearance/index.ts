export { AppearanceProvider } from './appearance-provider';
export { AppearanceSettings } from './appearance-settings';
