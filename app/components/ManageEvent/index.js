export { default as Hub } from './Hub';
export { default as DeleteDraft } from './DeleteDraft';
