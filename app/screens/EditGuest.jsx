import { useNavigation, useRoute } from '@react-navigation/native';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, OwnEvent, Pending, Screen } from '../components/common';
import { GuestFields } from '../components/Guest';
import { useLeaveGuard } from '../hooks/common/useLeaveGuard';
import { useAttendee } from '../hooks/guests/useAttendees';
import { useGuestChanges } from '../hooks/guests/useGuestForms';

function Form({ event, attendee }) {
  const { t } = useTranslation();
  const { goBack } = useNavigation();
  const allowLeaving = useRef(null);
  const form = useGuestChanges(event, attendee, () => {
    allowLeaving.current();
    goBack();
  });
  allowLeaving.current = useLeaveGuard(form.dirty);
  return (
    <Screen
      footer={
        <Button
          label={t('save')}
          busy={form.isSubmitting}
          onPress={form.submitForm}
        />
      }
    >
      <GuestFields form={form} event={event} />
    </Screen>
  );
}

function StoredGuest({ event }) {
  const query = useAttendee(event.id, useRoute().params.ticketId);
  return query.data ? (
    <Form event={event} attendee={query.data} />
  ) : (
    <Screen>
      <Pending query={query} />
    </Screen>
  );
}

export default function EditGuest({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={StoredGuest} />;
}
