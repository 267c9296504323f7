import {
  memberParams,
  membersQuery,
  messagesQuery,
  muteSchema,
  readSchema,
} from '../../../rules/chat.js';
import { pageQuery } from '../../../rules/fields.js';
import { aboutOne } from '../../platform/http.js';
import { requireVerb } from '../staff/access.js';
import { requireMember } from './access.js';
import * as answers from './answers.js';
import {
  joinGroup,
  leaveGroup,
  markRead,
  openThread,
  setMuted,
} from './membership.js';
import { pageOfMessages } from './messages.js';
import { serveChat } from './socket.js';
import { groupView, listGroups, listMembers } from './views.js';

export function addChatRoutes(app, services) {
  const { db } = services;
  serveChat(services);

  const entering =
    enter =>
    async ({ user, params }) =>
      groupView(db, user.id, (await enter(services, user.id, params.id)).id);

  app.post(
    '/events/:id/group',
    aboutOne("Join an event's group", { answer: answers.group }),
    entering(joinGroup),
  );

  app.post(
    '/events/:id/thread',
    aboutOne("Open my direct thread with an event's organizer", {
      answer: answers.group,
    }),
    entering(openThread),
  );

  app.get(
    '/me/groups',
    {
      schema: {
        summary: 'List my groups and direct threads',
        querystring: pageQuery,
        answer: answers.groups,
      },
    },
    ({ user, query }) => listGroups(db, user.id, query),
  );

  app.get(
    '/groups/:id',
    aboutOne('Read a group or a direct thread', { answer: answers.group }),
    async ({ user, params }) => {
      await requireMember(db, params.id, user.id);
      return groupView(db, user.id, params.id);
    },
  );

  app.get(
    '/groups/:id/messages',
    aboutOne("List a group's messages, after or before a sequence number", {
      querystring: messagesQuery,
      answer: answers.messages,
    }),
    async ({ user, params, query }) => {
      await requireMember(db, params.id, user.id);
      return pageOfMessages(db, params.id, query);
    },
  );

  app.put(
    '/groups/:id/read',
    aboutOne('Mark messages as read, up to a sequence number', {
      body: readSchema,
    }),
    async ({ user, params, body }, reply) => {
      await markRead(db, user.id, params.id, body.seq);
      return reply.code(204).send();
    },
  );

  app.delete(
    '/groups/:id/membership',
    aboutOne('Leave a group or a direct thread'),
    async ({ user, params }, reply) => {
      await leaveGroup(services, user.id, params.id);
      return reply.code(204).send();
    },
  );

  app.get(
    '/groups/:id/members',
    aboutOne("List a group's members", {
      querystring: membersQuery,
      answer: answers.members,
    }),
    async ({ user, params, query }) => {
      const { role } = await requireMember(db, params.id, user.id);
      if (query.muted !== undefined) requireVerb(role, 'manage');
      return listMembers(db, params.id, query);
    },
  );

  app.put(
    '/groups/:id/members/:userId',
    aboutOne('Mute or unmute a member', {
      params: memberParams,
      body: muteSchema,
      answer: answers.member,
    }),
    ({ user, params: { id: groupId, userId }, body: { muted } }) =>
      setMuted(services, user, { groupId, userId, muted }),
  );
}
