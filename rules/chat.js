import {
  PAGE_SIZE,
  boolean,
  id,
  idParams,
  object,
  pageQuery,
  text,
  wholeNumber,
} from './fields.js';

const MAX_MESSAGE_LENGTH = 2000;
export const MESSAGES_PER_MINUTE = 60;
export const MAX_MESSAGES_PER_PAGE = 200;

const seq = () => wholeNumber(0, 2 ** 31 - 1);

export const draftSchema = object({
  body: text(MAX_MESSAGE_LENGTH).required(),
});

export const joinSchema = object({ groupId: id().required() });

export const messageSchema = joinSchema.concat(draftSchema).shape({ id: id() });

export const messagesQuery = object({
  after: seq(),
  before: seq(),
  limit: wholeNumber(1, MAX_MESSAGES_PER_PAGE).default(PAGE_SIZE),
});

export const readSchema = object({ seq: seq().required() });

export const membersQuery = pageQuery.shape({ muted: boolean() });

export const memberParams = idParams.shape({ userId: id().required() });

export const muteSchema = object({ muted: boolean().required() });
