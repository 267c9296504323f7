export { default as Details } from './Details';
export { default as Pass } from './Pass';
