export { default as EventMap } from './EventMap';
