export { default as NewEvent } from './NewEvent';
export { default as StoredEvent } from './StoredEvent';
