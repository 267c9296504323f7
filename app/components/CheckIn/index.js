export { default as Door } from './Door';
export { default as Invitation } from './Invitation';
