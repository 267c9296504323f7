// The shapes of the answers about notifications, for the OpenAPI description.
import { object } from '../../../rules/fields.js';
import {
  count,
  flag,
  pageOf,
  text,
  textOrNull,
} from '../../platform/answerFields.js';

const notification = object({
  id: text(),
  userId: text(),
  kind: text().oneOf([
    'news',
    'broadcast',
    'transfer',
    'reminder',
    'staff_invite',
    'registration',
  ]),
  targetType: text().oneOf([
    'event',
    'ticket',
    'transfer',
    'staff_role',
    'account',
  ]),
  targetId: text(),
  title: text(),
  body: textOrNull(),
  read: flag(),
  createdAt: text(),
  eventTitle: textOrNull(),
  startAt: textOrNull(),
  requestStatus: textOrNull(),
});

export const notifications = pageOf('notifications', notification);

export const unread = object({ unread: count() });

export const token = object({ token: text() });
