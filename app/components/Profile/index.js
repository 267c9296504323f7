export { default as Identity } from './Identity';
export { default as Language } from './Language';
export { default as Organizing } from './Organizing';
