export { default as account } from './account.json';
export { default as common } from './common.json';
export { default as door } from './door.json';
export { default as overview } from './overview.json';
export { default as scanner } from './scanner.json';
export { default as problems } from './problems.json';
