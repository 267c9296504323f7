import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button, Sheet } from '../common';

/** The whole text of a broadcast, or of a notice about the account. */
export default function Message({ notification, onClose }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { title, body, eventTitle, targetId } = notification;
  const isAboutEvent = notification.targetType === 'event';
  return (
    <Sheet title={title} onClose={onClose}>
      {isAboutEvent && (
        <Text className="text-sm text-muted">
          {t('from', { event: eventTitle })}
        </Text>
      )}
      <Text selectable className="text-base text-ink">
        {body}
      </Text>
      {isAboutEvent && (
        <Button
          label={t('openEvent')}
          onPress={() => {
            onClose();
            navigation.navigate('Event', { eventId: targetId });
          }}
        />
      )}
    </Sheet>
  );
}
