import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { may } from '../../rules/roles';
import { OwnEvent, Row, Screen, Section, Share } from '../components/common';
import {
  DeleteDraft,
  DuplicateSheet,
  Payments,
  ShareSheet,
  Standing,
} from '../components/ManageEvent';
import { useRefetchOnFocus } from '../hooks/events/useRefetchOnFocus';
import { eventKey } from '../hooks/events/useEvent';

const ALWAYS = ['draft', 'published', 'cancelled'];
const OPEN = ['draft', 'published'];
const PUBLIC = ['published', 'cancelled'];
const LIVE = ['published'];

/** Each screen or sheet, with the statuses of the event in which it is of use. */
const DESTINATIONS = [
  { name: 'Share', icon: 'qr-code-outline', when: LIVE, Sheet: ShareSheet },
  { name: 'EventEditor', icon: 'create-outline', when: OPEN },
  { name: 'Attendees', icon: 'people-outline', when: PUBLIC },
  { name: 'CheckIn', icon: 'scan-outline', when: LIVE },
  { name: 'DoorOverview', icon: 'stats-chart-outline', when: PUBLIC },
  { name: 'Staff', icon: 'id-card-outline', when: ALWAYS },
  { name: 'Broadcast', icon: 'megaphone-outline', when: PUBLIC },
  { name: 'PostNews', icon: 'newspaper-outline', when: PUBLIC },
  { name: 'Event', icon: 'eye-outline', when: ALWAYS },
  { name: 'Copy', icon: 'copy-outline', when: ALWAYS, Sheet: DuplicateSheet },
];

function Hub({ event }) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const [opened, setOpened] = useState(null);
  useRefetchOnFocus(eventKey(event.id));
  const { status, levels } = event;
  const go = to =>
    to.Sheet
      ? setOpened(to)
      : navigation.navigate(to.name, { eventId: event.id });
  return (
    <Screen>
      <Standing event={event} />
      {status === 'published' && <Payments event={event} />}
      <View className="gap-2">
        {DESTINATIONS.filter(({ when }) => when.includes(status)).map(to => (
          <Row
            key={to.name}
            icon={to.icon}
            title={t(`hub.${to.name}.title`)}
            detail={t(`hub.${to.name}.detail`)}
            onPress={() => go(to)}
          />
        ))}
      </View>
      {status === 'published' && levels.length > 1 && (
        <Section icon="ticket-outline" title={t('hub.byLevel')}>
          {levels.map(({ id, name, sold, quantity }) => (
            <Share
              key={id}
              name={name}
              text={t('hub.levelSold', { sold, quantity })}
              part={sold}
              whole={quantity}
            />
          ))}
        </Section>
      )}
      {status === 'draft' && may(event.role, 'cancelEvent') && (
        <DeleteDraft event={event} />
      )}
      {opened && <opened.Sheet event={event} onClose={() => setOpened(null)} />}
    </Screen>
  );
}

export default function ManageEvent({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={Hub} />;
}
