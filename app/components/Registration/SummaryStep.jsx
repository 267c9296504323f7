import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { EventLine, PaymentNote, Section } from '../common';

export default function SummaryStep({ event, registration }) {
  const { t } = useTranslation('tickets');
  const { level, quantity, attendees } = registration.order;
  const people = attendees.map((attendee, at) => ({ ...attendee, key: at }));
  return (
    <>
      <EventLine event={event} />
      <Section icon="ticket-outline" title={`${quantity} × ${level.name}`}>
        {people.map(({ key, name, email, answers }) => (
          <View key={key}>
            <Text className="text-base font-semibold text-ink">{name}</Text>
            <Text className="text-sm text-muted">{email}</Text>
            {event.questions
              .filter(({ id }) => answers[id])
              .map(({ id, label }) => (
                <Text key={id} className="text-sm text-muted">
                  {`${label} · ${answers[id]}`}
                </Text>
              ))}
          </View>
        ))}
      </Section>
      <PaymentNote
        status={level.free ? 'waived' : 'pending'}
        price={level.priceText && t('payment.each', { price: level.priceText })}
        instructions={event.paymentInstructions}
      />
    </>
  );
}
