export { default as DoorList } from './DoorList';
export { default as DoorRow } from './DoorRow';
