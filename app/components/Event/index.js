export { default as EventPage } from './EventPage';
export { default as Unavailable } from './Unavailable';
