// The shapes of the chat's answers, for the OpenAPI description.
import {
  array,
  boolean,
  number,
  object,
  string,
} from '../../../rules/fields.js';

const words = () => string().defined();
const maybe = () => string().nullable().defined();
const count = () => number().required();
const flag = () => boolean().required();

const person = object({ id: words(), displayName: words() });

const message = object({
  id: words(),
  groupId: words(),
  seq: count(),
  senderId: maybe(),
  senderName: maybe(),
  body: words(),
  createdAt: words(),
});

const listed = object({
  id: words(),
  conversationId: words(),
  kind: words().oneOf(['event', 'direct']),
  eventId: words(),
  eventTitle: words(),
  organizerId: words(),
  peer: person.nullable(),
  lastMessage: message.nullable(),
  lastSeq: count(),
  readSeq: count(),
  erasures: count(),
  activeAt: words(),
  muted: flag(),
  mayMute: flag(),
  isClosed: flag(),
});

export const group = listed.shape({
  memberIds: array(words()).required(),
  managerIds: array(words()).required(),
});

export const groups = object({
  groups: array(listed).required(),
  cursor: maybe(),
});

export const messages = object({
  messages: array(message).required(),
  more: flag(),
});

export const members = object({
  members: array(person).required(),
  cursor: maybe(),
});

export const member = object({
  groupId: words(),
  userId: words(),
  muted: flag(),
});
