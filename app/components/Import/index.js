export { default as Review } from './Review';
