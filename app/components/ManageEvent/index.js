export { default as DeleteDraft } from './DeleteDraft';
export { default as DuplicateSheet } from './DuplicateSheet';
export { default as Payments } from './Payments';
export { default as ShareSheet } from './ShareSheet';
export { default as Standing } from './Standing';
