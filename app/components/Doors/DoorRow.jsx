import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDayAndTime } from '../../utils/dates';
import { Badge, IconButton, Row } from '../common';

/** Opens the door. The Check-in screen accepts its `invitation` first. */
export default function DoorRow({ event }) {
  const { t } = useTranslation('staff');
  const navigation = useNavigation();
  const when = formatDayAndTime(event.startAt, event.timezone);
  return (
    <Row
      icon="scan"
      title={event.title}
      detail={[when, event.city].filter(Boolean).join('\n')}
      trailing={
        event.role === 'manager' && (
          <IconButton
            icon="settings-outline"
            label={`${t('common:titles.manageEvent')}: ${event.title}`}
            onPress={() =>
              navigation.navigate('ManageEvent', { eventId: event.id })
            }
          />
        )
      }
      onPress={() =>
        navigation.navigate('CheckIn', {
          eventId: event.id,
          invitation: event.invitation,
          stationId: event.stationId ?? undefined,
        })
      }
    >
      <View className="flex-row flex-wrap gap-1.5 pt-1">
        <Badge
          label={t(`doors.${event.role}`)}
          tone={event.role === 'invited' ? 'accent' : 'neutral'}
        />
        {event.status === 'draft' && <Badge label={t('doors.draft')} />}
        {event.status === 'cancelled' && (
          <Badge tone="bad" label={t('doors.cancelled')} />
        )}
        {event.isStored && <Badge tone="good" label={t('doors.stored')} />}
      </View>
    </Row>
  );
}
