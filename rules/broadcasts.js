import { id, object, text } from './fields.js';

const MAX_BROADCAST_TITLE = 120;
export const MAX_BROADCAST_BODY = 2000;

/** The sender makes up `id`, so that a repeated request sends nothing twice. */
export const broadcastSchema = object({
  id: id().required(),
  title: text(MAX_BROADCAST_TITLE).required(),
  body: text(MAX_BROADCAST_BODY).required(),
  levelId: id().nullable(),
});
