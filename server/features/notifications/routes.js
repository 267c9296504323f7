import { idParams, pageQuery } from '../../../rules/fields.js';
import { notFound } from '../../platform/errors.js';
import * as answers from './answers.js';
import { deliverChanges } from './changes.js';
import { deliverOverSockets } from './delivery.js';
import { countUnread, listNotifications, markingRead } from './queries.js';

export function addNotificationRoutes(app, services) {
  const { db, push } = services;
  const unreadOf = async user => ({ unread: await countUnread(db, user.id) });
  deliverOverSockets(services);
  deliverChanges(services);

  app.post(
    '/me/push-token',
    {
      schema: {
        summary: 'Register for push, and get my token',
        answer: answers.token,
      },
    },
    async ({ user }) => ({ token: await push.register(user.id) }),
  );

  app.get(
    '/me/notifications',
    {
      schema: {
        summary: 'List my notifications, newest first',
        querystring: pageQuery,
        answer: answers.notifications,
      },
    },
    ({ user, query }) => listNotifications(db, user, query),
  );

  app.get(
    '/me/notifications/unread',
    {
      schema: {
        summary: 'Count my unread notifications, up to 100',
        answer: answers.unread,
      },
    },
    ({ user }) => unreadOf(user),
  );

  app.post(
    '/me/notifications/read',
    {
      schema: {
        summary: 'Mark all my notifications read',
        answer: answers.unread,
      },
    },
    async ({ user }) => {
      await markingRead(db, user.id).where('read', '=', false).execute();
      return unreadOf(user);
    },
  );

  app.post(
    '/notifications/:id/read',
    {
      schema: {
        summary: 'Mark a notification read',
        params: idParams,
        answer: answers.unread,
      },
    },
    async ({ user, params }) => {
      const { numUpdatedRows } = await markingRead(db, user.id)
        .where('id', '=', params.id)
        .executeTakeFirst();
      if (!numUpdatedRows) throw notFound('notification');
      return unreadOf(user);
    },
  );
}
