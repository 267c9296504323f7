import { updateMany } from '../../platform/database/dialect.js';
import { loadSetup } from './setup.js';
import { storeFolds } from './refold.js';
import { subjectsOfCodes, voidOf } from './subjects.js';

const CODES_PER_COMMIT = 500;

async function adoptSome(commit, byUserId) {
  const { trx, eventId } = commit;
  const waiting = await trx
    .selectFrom('doorActions')
    .select('codeHash')
    .where(is => is.and({ eventId, byUserId, void: 'staff_removed' }))
    .limit(CODES_PER_COMMIT)
    .execute();
  const setup = await loadSetup(trx, eventId);
  const byCode = await subjectsOfCodes(
    trx,
    eventId,
    waiting.map(action => action.codeHash),
  );
  const subjects = new Set(byCode.values());

  const adopted = [];
  for (const subject of subjects) {
    for (const action of subject.actions) {
      if (action.byUserId === byUserId && action.void === 'staff_removed') {
        action.void = voidOf(action, subject, setup);
        adopted.push({
          eventId,
          id: action.id,
          void: action.void,
          handled: false,
        });
      }
    }
  }
  await updateMany(trx, 'doorActions', adopted, ['eventId', 'id']);
  await storeFolds(commit, setup, subjects);
  return adopted.length;
}

/** Lets a removed person's actions count, as if staff sent them now. */
export async function adoptActions({ writer }, eventId, byUserId) {
  let total = 0;
  let adopted;
  do {
    adopted = await writer.alone(eventId, commit =>
      adoptSome(commit, byUserId),
    );
    total += adopted;
  } while (adopted > 0);
  return total;
}
