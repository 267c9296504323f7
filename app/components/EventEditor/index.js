export { default as BecomeOrganizer } from './BecomeOrganizer';
export { default as EventForm } from './EventForm';
