import { sql } from 'kysely';
import { EVENT_LIMITS } from '../../../rules/events.js';
import { pluck } from '../../platform/database/rows.js';
import { fieldConflict } from '../../platform/errors.js';

// Reading more would hold up the doors, so a larger event keeps the question.
const TICKETS_READ = 2000;

async function mayBeAnswered(trx, eventId, questionId) {
  const some = trx
    .selectFrom('tickets')
    .select('answers')
    .where('eventId', '=', eventId)
    .limit(TICKETS_READ);
  const answers = sql`cast(answers as text) like ${`%${questionId}%`}`;
  const { read, answered } = await trx
    .selectFrom(some.as('some'))
    .select(({ fn }) => [
      fn.countAll().as('read'),
      fn.countAll().filterWhere(answers).as('answered'),
    ])
    .executeTakeFirst();
  return answered > 0 || read === TICKETS_READ;
}

/** The questions that, after this edit, are kept only for their answers. */
export async function keepRemovedQuestions(trx, stored, event) {
  const listed = new Set(pluck(event.questions, 'id'));
  const isRemoved = question => !listed.has(question.id);
  const kept = stored.removedQuestions.filter(isRemoved);
  const unasked = { removed: true, required: false, showAtDoor: false };
  for (const question of stored.questions.filter(isRemoved)) {
    if (await mayBeAnswered(trx, stored.id, question.id)) {
      kept.push({ ...question, ...unasked });
    }
  }
  const limit = EVENT_LIMITS.removedQuestions;
  if (kept.length > Math.max(limit, stored.removedQuestions.length)) {
    throw fieldConflict({ questions: { problem: 'too_many_removed', limit } });
  }
  return kept;
}
