import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { isGood } from '../../utils/visit/card';
import { Badge, Row } from '../common';
import { HEADLINES } from './headlines';

/** Whether the guest has entered or collected at this station, or may not. */
function badgeOf(guest, job) {
  if (!isGood(guest)) return guest.verdict;
  if (job === 'out') return guest.inside ? 'inside' : null;
  if (job === 'in') return guest.verdict === 'checked_in' ? 'checked_in' : null;
  const { items } = guest;
  return items.length > 0 && items.every(item => item.owed === 0)
    ? 'all_given'
    : null;
}

/** A search hit, or another ticket of the order. */
export default function TicketRow({ guest, job, owed, onOpen, ...row }) {
  const { t } = useTranslation('door');
  const badge = badgeOf(guest, job);
  return (
    <Row title={guest.ticket.holderName} onPress={onOpen} {...row}>
      {Boolean(owed) && (
        <Text className="text-lg font-bold leading-6 text-ink">{owed}</Text>
      )}
      {badge && (
        <Badge tone={HEADLINES[badge]?.tone} label={t(`badges.${badge}`)} />
      )}
    </Row>
  );
}
