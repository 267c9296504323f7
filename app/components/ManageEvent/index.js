export { default as Hub } from './Hub';
