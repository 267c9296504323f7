/**
 * Runs `work({ trx, afterCommit })` in one transaction and gives its result,
 * for writes that touch no ticket. Those that do go through the event's writer.
 */
export async function inCommit({ db, log }, work) {
  const followUps = [];
  const afterCommit = followUp => followUps.push(followUp);
  const result = await db
    .transaction()
    .execute(trx => work({ trx, afterCommit }));
  for (const followUp of followUps) {
    Promise.resolve()
      .then(followUp)
      .catch(err => log.error({ err }, 'Work after a commit failed'));
  }
  return result;
}
