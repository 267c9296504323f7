// The shapes of the answers about notifications, for the OpenAPI description.
import {
  array,
  boolean,
  number,
  object,
  string,
} from '../../../rules/fields.js';

const words = () => string().defined();
const maybe = () => string().nullable().defined();

const notification = object({
  id: words(),
  userId: words(),
  kind: words().oneOf([
    'news',
    'broadcast',
    'transfer',
    'reminder',
    'staff_invite',
    'registration',
  ]),
  targetType: words().oneOf([
    'event',
    'ticket',
    'transfer',
    'staff_role',
    'account',
  ]),
  targetId: words(),
  title: words(),
  body: maybe(),
  read: boolean().required(),
  createdAt: words(),
  eventTitle: maybe(),
  startAt: maybe(),
  requestStatus: maybe(),
});

export const notifications = object({
  notifications: array(notification).required(),
  cursor: maybe(),
});

export const unread = object({ unread: number().required() });

export const token = object({ token: words() });
