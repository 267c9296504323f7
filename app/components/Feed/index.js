export { default as DoorShortcuts } from './DoorShortcuts';
export { default as Greeting } from './Greeting';
export { default as Heading } from './Heading';
export { default as SampleTickets } from './SampleTickets';
