import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { CodeSheet } from '../components/Attendees';
import {
  Button,
  FormField,
  OwnEvent,
  Row,
  Screen,
  Section,
  Toggle,
} from '../components/common';
import { GuestFields, PaymentChoices } from '../components/Guest';
import { useLeaveGuard } from '../hooks/common/useLeaveGuard';
import { useServerConfig } from '../hooks/common/useServer';
import { useNewGuest } from '../hooks/guests/useGuestForms';

function Added({ event, orders }) {
  const { t } = useTranslation('guests');
  const [shown, setShown] = useState(null);
  return (
    <Section icon="checkmark-circle-outline" title={t('add.added')}>
      {orders
        .flatMap(order => order.tickets)
        .map(ticket => (
          <Row
            key={ticket.id}
            icon="qr-code-outline"
            title={ticket.holderName}
            detail={`${ticket.levelName} · ${ticket.reference}`}
            onPress={() => setShown(ticket)}
          />
        ))}
      {shown && (
        <CodeSheet
          event={event}
          ticket={shown}
          onClose={() => setShown(null)}
        />
      )}
    </Section>
  );
}

function Form({ event }) {
  const { t } = useTranslation('guests');
  const { form, added } = useNewGuest(event);
  const { mail } = useServerConfig();
  const { name, email, levelId, paymentStatus } = form.values;
  const nameRef = useRef(null);
  useLeaveGuard(Boolean(name || email));
  useEffect(() => nameRef.current?.focus(), [added.length]);
  return (
    <Screen
      footer={
        <Button
          label={t('add.action')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <GuestFields form={form} event={event} nameRef={nameRef}>
        <FormField
          form={form}
          name="companions"
          label={t('add.companions')}
          hint={t('add.companionsHint')}
          placeholder="0"
          inputMode="numeric"
          onSubmitEditing={form.submitForm}
        />
        {!event.levels.find(({ id }) => id === levelId)?.free && (
          <PaymentChoices
            value={paymentStatus}
            onChange={status => form.setFieldValue('paymentStatus', status)}
          />
        )}
        {mail && (
          <Toggle
            label={t('add.mail')}
            value={form.values.mail}
            onChange={value => form.setFieldValue('mail', value)}
          />
        )}
      </GuestFields>
      {added.length > 0 && <Added event={event} orders={added} />}
    </Screen>
  );
}

export default function AddGuests({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={Form} />;
}
