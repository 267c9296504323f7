export { default as TicketList } from './TicketList';
