export { createLocalModel } from './local-model';
