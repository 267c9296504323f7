import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { priceOf } from '../../../rules/registrations';
import { timesPrice } from '../../utils/ticketWords';
import { Button, EventLine, PaymentNote, Section } from '../common';

function Attendee({ attendee: { name, email, answers }, questions, onRemove }) {
  const { t } = useTranslation('tickets');
  return (
    <View className="flex-row items-center gap-3">
      <View className="flex-1">
        <Text className="text-base font-semibold text-ink">{name}</Text>
        <Text className="text-sm text-muted">{email}</Text>
        {questions
          .filter(({ id }) => answers[id])
          .map(({ id, label, kind }) => (
            <Text key={id} className="text-sm text-muted">
              {`${label} · ${kind === 'tickBox' ? t('register.ticked') : answers[id]}`}
            </Text>
          ))}
      </View>
      {onRemove && (
        <Button
          small
          look="danger"
          label={t('register.remove')}
          aria-label={t('register.removeName', { name })}
          meaning={name}
          onPress={onRemove}
        />
      )}
    </View>
  );
}

export default function SummaryStep({ event, registration }) {
  const { attendees, choice, isShort, removeAttendee } = registration;
  const { level, quantity, limit } = choice;
  const people = attendees.map((attendee, at) => ({ attendee, at }));
  return (
    <>
      {/* While the buyer chooses who stays, the names must be in view. */}
      {!isShort && (
        <>
          <EventLine event={event} />
          <PaymentNote
            status={level.free ? 'waived' : 'pending'}
            price={timesPrice(quantity, priceOf(level).priceText)}
            instructions={event.paymentInstructions}
          />
        </>
      )}
      <Section icon="ticket-outline" title={`${quantity} × ${level.name}`}>
        {people.map(({ attendee, at }) => (
          <Attendee
            key={at}
            attendee={attendee}
            questions={event.questions}
            onRemove={isShort && limit.most > 0 && (() => removeAttendee(at))}
          />
        ))}
      </Section>
    </>
  );
}
