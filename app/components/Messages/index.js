export { default as GroupRow } from './GroupRow';
