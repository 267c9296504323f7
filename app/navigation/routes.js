// A route is `{ name, path, getComponent, title, header? }`, where `title` is
// a translation key and `header: false` leaves the header out. A tab has `icon`.
import * as screens from '../screens';
import { organizingScreen } from './organizingScreen';

const route = (name, path, title, rest) => ({
  name,
  path,
  title,
  getComponent: () => screens[name] ?? organizingScreen(name),
  ...rest,
});
const BARE = { header: false };

export const SIGNED_OUT_ROUTES = [
  route('SignIn', 'sign-in', 'titles.signIn', BARE),
];

export const NAMELESS_ROUTES = [route('Name', 'name', 'titles.name', BARE)];

export const TAB_ROUTES = [
  route('Feed', '', 'titles.feed', { icon: 'home' }),
  route('Discover', 'discover', 'titles.discover', { icon: 'search' }),
  route('MyTickets', 'tickets', 'titles.myTickets', { icon: 'ticket' }),
  route('Messages', 'messages', 'titles.messages', {
    icon: 'chatbubble-ellipses',
  }),
  route('Profile', 'profile', 'titles.profile', { icon: 'person' }),
];

export const STACK_ROUTES = [
  route('Favorites', 'favorites', 'titles.favorites'),
  route('Event', 'events/:eventId', 'titles.event'),
  route('Registration', 'events/:eventId/register', 'titles.registration'),
  route('Ticket', 'tickets/:ticketId', 'titles.ticket'),
  route('TicketAnswers', 'tickets/:ticketId/answers', 'tickets:answers.title'),
  route('Transfer', 'tickets/:ticketId/transfer', 'titles.transfer'),
  route('TransferOffer', 'transfers/:transferId', 'titles.transferOffer'),
  route('Notifications', 'notifications', 'titles.notifications'),
  route('Conversation', 'groups/:groupId', 'titles.conversation'),
  route('MyEvents', 'organize', 'titles.myEvents'),
  route('ManageEvent', 'organize/:eventId', 'titles.manageEvent'),
  route('EventEditor', 'editor/:eventId?', 'titles.eventEditor'),
  route('Attendees', 'organize/:eventId/attendees', 'titles.attendees'),
  route('AddGuests', 'organize/:eventId/guests', 'guests:add.title'),
  route('EditGuest', 'organize/:eventId/guests/:ticketId', 'guests:edit.title'),
  route('ImportGuests', 'organize/:eventId/import', 'guests:import.title'),
  route('MatchPayments', 'organize/:eventId/payments', 'guests:match.title'),
  route('Staff', 'organize/:eventId/staff', 'titles.staff'),
  route('Broadcast', 'organize/:eventId/broadcast', 'titles.broadcast'),
  route('PostNews', 'organize/:eventId/news', 'titles.postNews'),
  route('Join', 'join/:code', 'staff:join.title'),
  route('Doors', 'doors', 'titles.doors'),
  route('CheckIn', 'doors/:eventId', 'titles.checkIn', BARE),
  route('DoorOverview', 'doors/:eventId/overview', 'titles.doorOverview'),
];
