import { useTranslation } from 'react-i18next';
import { isRepriced, orderFault } from '../../../rules/registrations';
import { heldInName } from '../../utils/ticketWords';
import { errorText } from '../../utils/toast';
import { Banner } from '../common';

function shortage({ step, choice: { quantity, limit } }, { maxPerAccount }, t) {
  const { by, most } = limit;
  if (most === 0) return t('register.noneLeft', { limit: maxPerAccount });
  const advice = step === 'summary' ? 'chooseWhoStays' : 'lower';
  return [
    t(`register.short.${by}`, { count: most }),
    t(`register.${advice}`, { quantity, extra: quantity - most }),
  ].join(' ');
}

/** What keeps the order from going on, if anything. */
function obstacle(registration, event, t) {
  const { step, choice, form, error, isShort } = registration;
  if (step === 'level') {
    if (choice.fault) return t(`errors.${choice.fault}`);
    const fault = orderFault(event);
    if (fault) return t(`register.noneOnSale.${fault}`);
  }
  if (step === 'attendees' && form.submitCount > 0 && !form.isValid) {
    return t('common:errors.malformed');
  }
  if (isShort) return shortage(registration, event, t);
  if (!error) return null;
  const isShownAsChange =
    error.word === 'price_changed' &&
    isRepriced(choice.level, choice.priceWhenChosen);
  if (isShownAsChange) return null;
  // The form had passed the same checks, against the event as it was.
  const isOutdated = ['malformed', 'not_found'].includes(error.word);
  return isOutdated ? t('register.changed') : errorText(error);
}

/** What the buyer should know before Confirm. */
function cautions({ attendees, choice, held }, t) {
  const { level, priceWhenChosen } = choice;
  const say = ({ free, priceText }) =>
    free ? t('payment.free') : priceText || t('payment.unstated');
  const twins = attendees.filter(({ name }) => heldInName(held, name));
  return [
    isRepriced(level, priceWhenChosen) &&
      t('register.repriced', { before: say(priceWhenChosen), now: say(level) }),
    twins.length > 0 &&
      t('register.twin', { names: twins.map(({ name }) => name).join(', ') }),
  ].filter(Boolean);
}

/** Stands above the step's buttons, so that it is in view when they are. */
export default function Warnings({ event, registration }) {
  const { t } = useTranslation('tickets');
  const { step, isSending } = registration;
  if (isSending) return null;
  const trouble = obstacle(registration, event, t);
  if (trouble) return <Banner tone="bad" text={trouble} />;
  const notes = step === 'summary' ? cautions(registration, t) : [];
  return notes.length > 0 && <Banner text={notes.join(' ')} />;
}
