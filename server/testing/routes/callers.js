// The statuses of a row in the route table, and helpers for its request.
import { randomUUID } from 'node:crypto';
import { CALLERS } from '../cast.js';

/** `{ caller: status }`, where those whom `named` leaves out get `rest`. */
export const statuses = (rest, named) => ({
  ...Object.fromEntries(CALLERS.map(caller => [caller, rest])),
  nobody: 401,
  // Their accounts reach one door, and nothing else.
  volunteer: 403,
  waiting: 403,
  ...named,
});
const each = (callers, status) =>
  Object.fromEntries(callers.map(caller => [caller, status]));

export const anyone = (ok = 200) => each(CALLERS, ok);
export const signedIn = (ok = 200) => statuses(ok);
export const anySession = (ok = 200) => ({ ...anyone(ok), nobody: 401 });
export const owner = (ok = 200) =>
  statuses(403, each(['owner', 'manager'], ok));
export const door = (ok = 200) =>
  statuses(403, each(['owner', 'manager', 'staff', 'volunteer'], ok));
export const members = (ok = 200) =>
  statuses(403, each(['owner', 'manager', 'staff', 'attendee'], ok));
// Others do not learn that it exists.
export const attendee = (ok = 200) => statuses(404, { attendee: ok });

export const newAddress = () => `${randomUUID()}@example.com`;
export const body = make => async scene => ({ body: await make(scene) });
export const sends = fields => body(() => fields);
export const address = body(() => ({ email: newAddress() }));
