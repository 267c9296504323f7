export { default as Account } from './Account';
export { default as Identity } from './Identity';
export { default as Language } from './Language';
export { default as Organizing } from './Organizing';
export { default as Shortcuts } from './Shortcuts';
export { default as Deletion } from './Deletion';
