import { action } from '../door.js';
import { body, door, owner, sends } from './callers.js';

const drink = ({ event, ticket }) =>
  action('handout', ticket, { promoItemId: event.drink.id, count: 1 });
const batch = body(scene => {
  const checkin = action('checkin', scene.ticket, { live: true });
  const undo = action('undo', scene.ticket, { undoes: checkin.id });
  return { ...scene.sender, actions: [checkin, drink(scene), undo] };
});
const handout = body(scene => ({ ...scene.sender, ...drink(scene) }));
const phone = sends({ listComplete: true, waiting: 0 });
const adoption = body(({ people }) => ({ byUserId: people.staff.user.id }));

export const ROWS = [
  ['GET /events/:id/codes', door()],
  ['GET /events/:id/codes/:codeHash', door()],
  ['POST /checkins', door(), batch],
  ['POST /handouts', door(201), handout],
  ['PUT /events/:id/devices/:deviceId', door(), phone],
  ['GET /events/:id/door', door()],
  ['POST /events/:id/door/adopt', owner(), adoption],
  ['POST /events/:id/door/discard', owner(), adoption],
  ['GET /events/:id/door/flags', owner()],
  ['PUT /events/:id/door/flags/:actionId', owner(), sends({ handled: true })],
  ['GET /events/:id/door/log.csv', owner()],
  ['GET /events/:id/door/log.xlsx', owner()],
];
