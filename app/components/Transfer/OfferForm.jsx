import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { OFFER_HOURS } from '../../../rules/tickets';
import { useLeaveGuard } from '../../hooks/common/useLeaveGuard';
import { useOfferForm } from '../../hooks/tickets/useTicket';
import { EmailField, Row, Screen, Section, StepButton } from '../common';

export default function OfferForm({ ticket }) {
  const { t } = useTranslation('tickets');
  const form = useOfferForm(ticket);
  useLeaveGuard(form.dirty);
  return (
    <Screen footer={<StepButton form={form} label={t('transfer.send')} />}>
      <Row
        icon="ticket-outline"
        title={ticket.event.title}
        detail={`${ticket.holderName} · ${ticket.levelName}`}
      />
      <EmailField
        form={form}
        name="toEmail"
        label={t('transfer.to')}
        hint={t('transfer.toHint')}
        autoComplete="off"
      />
      <Section icon="information-circle-outline" title={t('transfer.how')}>
        <Text className="text-base text-ink">
          {t('transfer.howBefore', { hours: OFFER_HOURS })}
        </Text>
        <Text className="text-base text-ink">{t('transfer.howAfter')}</Text>
      </Section>
    </Screen>
  );
}
