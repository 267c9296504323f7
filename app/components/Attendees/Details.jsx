import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useCancellation, usePayments } from '../../hooks/guests/useAttendees';
import { formatDayAndTime } from '../../utils/dates';
import { Button } from '../common';
import PaymentButtons from './PaymentButtons';

// The likeliest choice stands last, under the thumb.
const PAYMENT_CHOICES = ['pending', 'waived', 'paid'];

function Fact({ label, text }) {
  return (
    <View className="flex-row flex-wrap items-baseline justify-between gap-x-3">
      <Text className="shrink text-sm text-muted">{label}</Text>
      <Text selectable className="shrink text-base text-ink">
        {text}
      </Text>
    </View>
  );
}

export default function Details({ event, attendee }) {
  const { t } = useTranslation('guests');
  const payments = usePayments(event.id, [attendee.registrationId]);
  const cancellation = useCancellation(attendee);
  const { answers, items, paymentStatus, status } = attendee;
  return (
    <View className="gap-3 border-t border-line p-3">
      {event.questions.map(({ id, label }) => (
        <Fact
          key={id}
          label={label}
          text={answers[id] ?? t('attendees.noAnswer')}
        />
      ))}
      {items.map(({ id, name, given, owed }) => (
        <Fact
          key={id}
          label={name}
          text={t('attendees.item', { given, owed })}
        />
      ))}
      {['registeredAt', 'checkedInAt']
        .filter(field => attendee[field])
        .map(field => (
          <Fact
            key={field}
            label={t(`attendees.${field}`)}
            text={formatDayAndTime(attendee[field], event.timezone)}
          />
        ))}
      <Text className="text-sm text-muted">{t('payments.wholeOrder')}</Text>
      <PaymentButtons
        small
        payments={payments}
        statuses={PAYMENT_CHOICES.filter(each => each !== paymentStatus)}
      />
      {status !== 'cancelled' && (
        <Button
          small
          look="danger"
          label={t('attendees.cancel')}
          busy={cancellation.isPending}
          onPress={cancellation.ask}
        />
      )}
    </View>
  );
}
