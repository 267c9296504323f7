import { randomBytes } from 'node:crypto';
import { ROW_DEFAULTS } from '../../../rules/events.js';
import { keyedBy, pluck } from '../../platform/database/rows.js';

export const withoutUndefined = fields =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value !== undefined),
  );

/** A list as the request has it, where each row keeps what it left out. */
function merged(list, changes, before) {
  // A question that is listed again comes back with its answers.
  const earlier = list === 'questions' ? (before.removedQuestions ?? []) : [];
  const stored = keyedBy('id', [...before[list], ...earlier]);
  return (changes[list] ?? before[list]).map(row => ({
    ...ROW_DEFAULTS[list],
    ...stored.get(row.id),
    ...withoutUndefined(row),
  }));
}

/** Gives a filter that drops the ids of the rows that this edit removes. */
function notRemovedFrom(before, after) {
  const removed = new Set(pluck(before, 'id'));
  after.forEach(row => removed.delete(row.id));
  return id => !removed.has(id);
}

// Showing a level and hiding it again ends its old link.
const withSecret = level => ({
  ...level,
  secret: level.hidden
    ? (level.secret ?? randomBytes(12).toString('base64url'))
    : null,
});

/**
 * An event's levels, items, questions and stations after `changes`. Whatever
 * named a row that they remove no longer does.
 */
export function composeLists(changes, before) {
  const [levels, promoItems, questions, stations] = [
    'levels',
    'promoItems',
    'questions',
    'stations',
  ].map(list => merged(list, changes, before));
  const isLevel = notRemovedFrom(before.levels, levels);
  const isItem = notRemovedFrom(before.promoItems, promoItems);
  const isQuestion = notRemovedFrom(before.questions, questions);
  return {
    levels: levels.map(level => ({
      ...withSecret(level),
      priceText: level.free ? '' : level.priceText,
      promoItemIds: level.promoItemIds.filter(isItem),
    })),
    promoItems: promoItems.map(item => ({
      ...item,
      questionId: isQuestion(item.questionId) ? item.questionId : null,
    })),
    questions: questions.map(question => ({
      ...question,
      options: question.kind === 'tickBox' ? [] : question.options,
      removed: false,
    })),
    stations: stations.map(station => ({
      ...station,
      levelIds: station.levelIds?.filter(isLevel) ?? null,
      promoItemIds: station.promoItemIds?.filter(isItem) ?? null,
    })),
  };
}
