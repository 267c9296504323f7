import { useTranslation } from 'react-i18next';
import { Badge, Button, Row } from '../common';
import { HEADLINES } from './headlines';

/** A search hit, or another ticket of the order. */
export default function TicketRow({
  ticket,
  verdict,
  detail,
  busy = false,
  onOpen,
  onCheckIn,
}) {
  const { t } = useTranslation('door');
  const name = ticket.holderName;
  return (
    <Row
      title={name}
      detail={detail}
      onPress={() => !busy && onOpen()}
      trailing={
        verdict === 'valid' &&
        onCheckIn && (
          <Button
            small
            look="outlined"
            label={t('buttons.checkIn')}
            aria-label={t('buttons.checkInName', { name })}
            disabled={busy}
            onPress={onCheckIn}
          />
        )
      }
    >
      {verdict !== 'valid' && (
        <Badge tone={HEADLINES[verdict].tone} label={t(`badges.${verdict}`)} />
      )}
    </Row>
  );
}
