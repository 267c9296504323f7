export { default as MyEventList } from './MyEventList';
