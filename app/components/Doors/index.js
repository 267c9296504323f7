export { default as DoorList } from './DoorList';
export { default as Greeting } from './Greeting';
export { default as SampleTickets } from './SampleTickets';
