export { default as Room } from './Room';
export { default as Unavailable } from './Unavailable';
