import { array, id, object, string } from '../../../rules/fields.js';
import { STAFF_ROLES } from '../../../rules/staff.js';

export const roleView = ({ joinCodeId, ...role }) => role;

const STATUSES = ['invited', 'declined', 'waiting', 'active', 'removed'];
const orNull = schema => schema.nullable().defined();

export const roleAnswer = object({
  id: id().required(),
  eventId: id().required(),
  userId: orNull(id()),
  email: orNull(string()),
  role: string().oneOf(STAFF_ROLES).required(),
  status: string().oneOf(STATUSES).required(),
  stationId: orNull(id()),
  number: orNull(string()),
});

export const staffAnswer = object({
  staff: array(roleAnswer.shape({ displayName: orNull(string()) })).required(),
  cursor: orNull(string()),
});

export const joinCodeAnswer = object({
  id: id().required(),
  code: string().required(),
  url: string().required(),
  stationId: orNull(id()),
  expiresAt: string().required(),
});

export const joinedAnswer = object({
  token: string().required(),
  user: object({ id: id().required(), email: orNull(string()) }).required(),
  staffRole: roleAnswer.required(),
});

const event = object({ id: id().required(), title: string().required() });

export const doorsAnswer = object({
  events: array(
    event.shape({ role: string().required(), stationId: orNull(id()) }),
  ).required(),
  cursor: orNull(string()),
  invitations: array(object({ id: id().required(), event })).required(),
  requests: array(
    object({ id: id().required(), number: string().required(), event }),
  ).required(),
});
