export { default as Decision } from './Decision';
export { default as Outcome } from './Outcome';
