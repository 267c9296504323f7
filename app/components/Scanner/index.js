export { default as KeyboardScanner } from './KeyboardScanner';
export { default as Scanner } from './Scanner';
