export { default as DoorRow } from './DoorRow';
export { default as JoinRequest } from './JoinRequest';
