import { id, object, string, text } from './fields.js';

const MAX_BROADCAST_TITLE = 120;
export const MAX_BROADCAST_BODY = 2000;
export const AUDIENCES = ['all', 'unpaid', 'not_arrived'];

const whom = {
  levelId: id().nullable(),
  audience: string().oneOf(AUDIENCES).default('all'),
};

/** The sender makes up `id`, so that a repeated request sends nothing twice. */
export const broadcastSchema = object({
  id: id().required(),
  title: text(MAX_BROADCAST_TITLE).required(),
  body: text(MAX_BROADCAST_BODY).required(),
  ...whom,
});

/** A `message` is a broadcast or news, and a `change` is a move. */
export const audienceQuery = object({
  about: string()
    .oneOf(['message', 'change', 'cancellation'])
    .default('message'),
  ...whom,
});
