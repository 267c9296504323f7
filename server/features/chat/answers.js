// The shapes of the chat's answers, for the OpenAPI description.
import { array, object } from '../../../rules/fields.js';
import {
  count,
  flag,
  pageOf,
  text,
  textOrNull,
} from '../../platform/answerFields.js';

const person = object({ id: text(), displayName: text() });

const message = object({
  id: text(),
  groupId: text(),
  seq: count(),
  senderId: textOrNull(),
  senderName: textOrNull(),
  body: text(),
  createdAt: text(),
});

const listed = object({
  id: text(),
  conversationId: text(),
  kind: text().oneOf(['event', 'direct']),
  eventId: text(),
  eventTitle: text(),
  organizerId: text(),
  peer: person.nullable(),
  lastMessage: message.nullable(),
  lastSeq: count(),
  readSeq: count(),
  erasures: count(),
  activeAt: text(),
  muted: flag(),
  mayMute: flag(),
  isClosed: flag(),
});

export const group = listed.shape({
  memberIds: array(text()).required(),
  managerIds: array(text()).required(),
});

export const groups = pageOf('groups', listed);

export const messages = object({
  messages: array(message).required(),
  more: flag(),
});

export const members = pageOf('members', person);

export const member = object({
  groupId: text(),
  userId: text(),
  muted: flag(),
});
