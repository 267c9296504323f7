// On the web these are a file of their own, which a door starts without.
export { default as AddGuests } from './AddGuests';
export { default as Attendees } from './Attendees';
export { default as Broadcast } from './Broadcast';
export { default as DoorOverview } from './DoorOverview';
export { default as EditGuest } from './EditGuest';
export { default as EventEditor } from './EventEditor';
export { default as ImportGuests } from './ImportGuests';
export { default as ManageEvent } from './ManageEvent';
export { default as MatchPayments } from './MatchPayments';
export { default as MyEvents } from './MyEvents';
export { default as PostNews } from './PostNews';
export { default as Staff } from './Staff';
