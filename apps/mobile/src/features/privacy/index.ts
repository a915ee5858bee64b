export { AppLockGate } from './app-lock-gate';
export { StorageChoiceCard } from './storage-choice-card';
