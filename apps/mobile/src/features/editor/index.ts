export { openEditorWithCapture } from './capture-request';
export { confirmDraftDiscard, DISCARD_ERROR_MESSAGE } from './discard-confirmation';
