// Every route of the server: the status that each caller gets for a valid
// request, and what that request holds besides its path.
import * as accounts from './routes/accounts.js';
import * as chat from './routes/chat.js';
import * as door from './routes/door.js';
import * as events from './routes/events.js';
import * as guests from './routes/guests.js';
import * as notifications from './routes/notifications.js';
import * as platform from './routes/platform.js';
import * as staff from './routes/staff.js';
import * as tickets from './routes/tickets.js';

export const ROUTE_TABLE = [
  platform,
  accounts,
  events,
  notifications,
  staff,
  tickets,
  guests,
  door,
  chat,
].flatMap(area => area.ROWS);
