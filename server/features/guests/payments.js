import { isAnyOf, updateMany } from '../../platform/database/dialect.js';
import { lookUp, pluck } from '../../platform/database/rows.js';
import { notFound } from '../../platform/errors.js';

/** Sets the payment of all of these registrations of the event, or of none. */
export async function setPayments(commit, { registrationIds, paymentStatus }) {
  const { trx, eventId } = commit;
  const found = await lookUp(trx, 'registrations', registrationIds);
  if (registrationIds.some(id => found.get(id)?.eventId !== eventId)) {
    throw notFound('registration');
  }
  const registrations = [...found.values()];
  const changes = registrations
    .filter(registration => registration.paymentStatus !== paymentStatus)
    .map(({ id }) => ({ id, paymentStatus }));
  await updateMany(trx, 'registrations', changes);
  // A door's row carries the payment, so its ticket takes a new version.
  await commit.updateTickets(
    await trx
      .selectFrom('tickets')
      .select('id')
      .where(isAnyOf(trx, 'registrationId', pluck(changes, 'id')))
      .execute(),
  );
  return registrations.map(each => ({ ...each, paymentStatus }));
}
