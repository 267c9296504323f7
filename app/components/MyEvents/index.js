export { default as MyEventRow } from './MyEventRow';
