export { default as Confirmation } from './Confirmation';
export { default as TicketStub } from './TicketStub';
