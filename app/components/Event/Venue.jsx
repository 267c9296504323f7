import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useDirections } from '../../hooks/events/useEventPage';
import { Button, Section } from '../common';
import { EventMap } from '../Map';

export default function Venue({ event }) {
  const { t } = useTranslation('discover');
  const openDirections = useDirections(event.id);
  const { venueName, address, city, lat, lng } = event;
  const [name, ...lines] = [venueName, address || city].filter(Boolean);
  if (!name && lat === null) return null;
  return (
    <Section icon="location-outline" title={t('event.venue')}>
      {name && (
        <View>
          <Text selectable className="text-lg font-semibold text-ink">
            {name}
          </Text>
          {lines.map(line => (
            <Text key={line} selectable className="text-base text-muted">
              {line}
            </Text>
          ))}
        </View>
      )}
      {lat !== null && (
        <EventMap
          still
          className="h-44"
          center={{ lat, lng }}
          pins={[{ lat, lng, title: name }]}
        />
      )}
      {openDirections && (
        <Button
          small
          look="outlined"
          icon="navigate-outline"
          label={t('event.directions')}
          onPress={openDirections}
        />
      )}
    </Section>
  );
}
