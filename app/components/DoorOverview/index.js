export { default as Flags } from './Flags';
export { default as Phones } from './Phones';
export { default as Summary } from './Summary';
