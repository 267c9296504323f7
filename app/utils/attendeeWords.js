// How Attendees, its table and its papers word a ticket. `t` is for `guests`.
import { TICKED } from '../../rules/events';
import { formatDay } from './dates';

export const nameOf = ({ holderName }, t) =>
  holderName || t('attendees.erased');

export function answerOf({ answers }, { id, kind }, t) {
  const isTicked = kind === 'tickBox' && answers[id] === TICKED;
  return isTicked ? t('attendees.ticked') : answers[id];
}

/** The event's questions, then those that were removed after being answered. */
export const allQuestions = ({ questions, removedQuestions = [] }, t) => [
  ...questions,
  ...removedQuestions.map(question => ({
    ...question,
    label: t('attendees.removedQuestion', { label: question.label }),
  })),
];

/** Such as "3 × €20". */
export const priceOf = ({ quantity, priceText }, t) =>
  priceText
    ? `${quantity} × ${priceText}`
    : t('attendees.total', { count: quantity });

export function buyerOf({ buyer, isWalkUp }, t) {
  if (buyer) return buyer.displayName || buyer.email;
  return isWalkUp ? t('attendees.walkUp') : undefined;
}

export const paymentOf = ({ paymentStatus, paidAtDoor }, t) =>
  paidAtDoor && paymentStatus === 'paid'
    ? t('payments.atDoor')
    : t(`payments.${paymentStatus}.label`);

export const owesPayment = ({ paymentStatus, status }) =>
  paymentStatus === 'pending' && status !== 'cancelled';

export const statusOf = ({ status, visits }, t) =>
  status === 'checked_in' && visits.some(visit => visit.isInside)
    ? t('attendees.inside')
    : t(`attendees.status.${status}`);

/** `date` is YYYY-MM-DD. */
export const dayName = date => formatDay(`${date}T12:00:00Z`, 'UTC');
