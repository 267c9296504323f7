import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Row, Screen, Section, Share } from '../common';
import Standing from './Standing';

const ALWAYS = ['draft', 'published', 'cancelled'];
const OPEN = ['draft', 'published'];
const PUBLIC = ['published', 'cancelled'];
const LIVE = ['published'];

/** Each screen, with the statuses of the event in which it is of use. */
const DESTINATIONS = [
  { name: 'EventEditor', icon: 'create-outline', when: OPEN },
  { name: 'Attendees', icon: 'people-outline', when: PUBLIC },
  { name: 'CheckIn', icon: 'scan-outline', when: LIVE },
  { name: 'DoorOverview', icon: 'stats-chart-outline', when: PUBLIC },
  { name: 'Staff', icon: 'id-card-outline', when: ALWAYS },
  { name: 'Broadcast', icon: 'megaphone-outline', when: LIVE },
  { name: 'PostNews', icon: 'newspaper-outline', when: PUBLIC },
  { name: 'Event', icon: 'eye-outline', when: ALWAYS },
];

export default function Hub({ event }) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const offered = DESTINATIONS.filter(({ when }) =>
    when.includes(event.status),
  );
  return (
    <Screen>
      <Standing event={event} />
      <View className="gap-2">
        {offered.map(({ name, icon }) => (
          <Row
            key={name}
            icon={icon}
            title={t(`hub.${name}.title`)}
            detail={t(`hub.${name}.detail`)}
            onPress={() => navigation.navigate(name, { eventId: event.id })}
          />
        ))}
      </View>
      {event.status === 'published' && event.levels.length > 1 && (
        <Section icon="ticket-outline" title={t('hub.byLevel')}>
          {event.levels.map(({ id, name, sold, quantity }) => (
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
    </Screen>
  );
}
