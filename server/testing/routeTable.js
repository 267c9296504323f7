// Every route of the server: the status that each caller gets for a valid
// request, and what that request holds besides its path.
import { randomUUID } from 'node:crypto';
import { nonceOf } from '../../rules/accounts.js';
import { action } from './door.js';
import { eventBody, row } from './events.js';
import { printedCode } from './signIn.js';
import { orderOf } from './tickets.js';
import { plainPicture, uploadedUrl } from './uploads.js';

// In the order of CALLERS: nobody, stranger, attendee, staff, rival, owner.
const anyone = (ok = 200) => [ok, ok, ok, ok, ok, ok];
const signedIn = (ok = 200) => [401, ok, ok, ok, ok, ok];
const owner = (ok = 200) => [401, 403, 403, 403, 403, ok];
const door = (ok = 200) => [401, 403, 403, ok, 403, ok];
const members = (ok = 200) => [401, 403, ok, ok, 403, ok];
// Others do not learn that it exists.
const attendee = (ok = 200) => [401, 404, ok, 404, 404, 404];

const newAddress = () => `${randomUUID()}@example.com`;
const body = make => async scene => ({ body: await make(scene) });
const sends = fields => body(() => fields);

const wholeEvent = body(() => {
  const item = row({ name: 'Cap', perTicket: 1 });
  const event = eventBody();
  const { startAt: startsAt, endAt: endsAt } = event;
  return {
    ...event,
    levels: [row({ name: 'Day', quantity: 5, promoItemIds: [item.id] })],
    promoItems: [item],
    questions: [row({ label: 'Size', options: ['S', 'L'] })],
    schedule: [row({ title: 'Talk', startsAt, endsAt })],
  };
});
const edit = body(({ event }) => ({ levels: [event.plain, event.vip] }));
const address = body(() => ({ email: newAddress() }));
const code = body(async ({ server }) => {
  const email = newAddress();
  await server.stranger.post('/auth/email/request', { email });
  return { email, code: printedCode(server.printed, email) };
});
const google = body(async ({ providers }) => {
  const claims = {
    email: `${randomUUID()}@gmail.com`,
    email_verified: true,
    nonce: nonceOf('v'),
  };
  return { token: await providers.googleToken(claims), verifier: 'v' };
});
const facebook = body(({ providers }) => ({
  token: providers.facebookToken(),
}));
const picture = body(async () => {
  const form = new FormData();
  form.append('file', new Blob([await plainPicture().png().toBuffer()]), 'a');
  return form;
});
async function uploaded({ server, people }) {
  const url = await uploadedUrl(server, people.friend);
  return { params: { uploads: url.split('/').pop() } };
}
const box = () => ({ query: { west: 0, south: 40, east: 5, north: 45 } });
const city = () => ({ query: { query: 'Barcelona' } });
const order = body(({ event }) =>
  orderOf(event.plain, [{ answers: { [event.size.id]: 'M' } }]),
);
const offer = body(() => ({ toEmail: newAddress() }));
const payment = body(({ ticket }) => ({
  registrationIds: [ticket.registrationId],
  paymentStatus: 'paid',
}));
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
const post = body(() => row({ title: 'Gate B', body: 'Use gate B.' }));

export const ROUTE_TABLE = [
  ['GET /', anyone(302)],
  ['GET /app', anyone(302)],
  ['GET /app/*', anyone(), () => ({ params: { app: 'tickets' } })],
  ['GET /app/sw.js', anyone()],
  ['GET /health', anyone()],
  ['GET /config', anyone()],
  ['GET /openapi.json', anyone()],
  ['GET /ws', signedIn(101)],

  ['POST /auth/email/request', anyone(), address],
  ['POST /auth/email/verify', anyone(), code],
  ['POST /auth/google', anyone(), google],
  ['POST /auth/facebook', anyone(202), facebook],
  ['GET /auth/return', anyone()],
  ['POST /auth/sign-out', signedIn(204)],
  ['GET /me', signedIn()],
  ['PATCH /me', signedIn(), sends({ displayName: 'Ada' })],
  ['GET /me/password', signedIn()],
  ['PUT /me/password', signedIn(204), sends({ newPassword: 'harbour lights' })],
  ['GET /me/deletion', signedIn()],
  ['POST /me/deletion', signedIn(), sends({ cancelEvents: true })],
  ['POST /uploads', signedIn(201), picture],
  ['GET /uploads/:name', anyone(), uploaded],

  ['GET /events', signedIn()],
  ['GET /events/pins', signedIn(), box],
  ['GET /places', signedIn(), city],
  ['GET /me/events', signedIn()],
  ['GET /me/favorites', signedIn()],
  ['POST /events', [401, 403, 403, 403, 201, 201], wholeEvent],
  ['GET /events/:id', signedIn()],
  ['PUT /events/:id', owner(), edit],
  ['GET /events/:id/directions', signedIn()],
  ['GET /events/:id/favorite', signedIn()],
  ['PUT /events/:id/favorite', signedIn()],
  ['DELETE /events/:id/favorite', signedIn()],
  ['GET /events/:id/news', signedIn()],
  ['POST /events/:id/news', owner(201), post],
  ['POST /events/:id/broadcasts', owner(201), post],

  ['GET /events/:id/staff', owner()],
  ['POST /events/:id/staff', owner(201), address],
  ['POST /staff/:id/accept', [401, 403, 200, 403, 403, 403]],
  ['DELETE /staff/:id', owner()],
  ['GET /me/doors', signedIn()],

  ['POST /registrations', signedIn(201), order],
  ['GET /me/tickets', signedIn()],
  ['GET /tickets/:id', attendee()],
  ['POST /tickets/:id/cancel', [401, 404, 200, 404, 404, 200]],
  ['POST /tickets/:id/transfer', attendee(201), offer],
  ['GET /me/transfers', signedIn()],
  ['GET /transfers/:id', attendee()],
  ['POST /transfers/:id/accept', attendee(), sends({ answers: {} })],
  ['POST /transfers/:id/cancel', attendee()],
  ['GET /events/:id/attendees', owner()],
  ['GET /events/:id/attendees.csv', owner()],
  ['GET /events/:id/attendees.txt', owner()],
  ['POST /events/:id/payments', owner(), payment],

  ['GET /events/:id/codes', door()],
  ['GET /events/:id/codes/:codeHash', door()],
  ['POST /checkins', door(), batch],
  ['POST /handouts', door(201), handout],
  ['PUT /events/:id/devices/:deviceId', door(), phone],
  ['GET /events/:id/door', door()],
  ['POST /events/:id/door/adopt', owner(), adoption],
  ['GET /events/:id/door/flags', owner()],
  ['PUT /events/:id/door/flags/:actionId', owner(), sends({ handled: true })],
  ['GET /events/:id/door/log.csv', owner()],

  ['POST /me/push-token', signedIn()],
  ['GET /me/notifications', signedIn()],
  ['GET /me/notifications/unread', signedIn()],
  ['POST /me/notifications/read', signedIn()],
  ['POST /notifications/:id/read', attendee()],

  ['POST /events/:id/group', members()],
  ['POST /events/:id/thread', [401, 200, 200, 200, 200, 409]],
  ['GET /me/groups', signedIn()],
  ['GET /groups/:id', members()],
  ['GET /groups/:id/messages', members()],
  ['PUT /groups/:id/read', members(204), sends({ seq: 0 })],
  ['DELETE /groups/:id/membership', signedIn(204)],
  ['GET /groups/:id/members', members()],
  ['PUT /groups/:id/members/:userId', owner(), sends({ muted: true })],
];
