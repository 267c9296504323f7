import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button, Sheet } from '../common';

/** A broadcast's whole text. */
export default function Message({ notification, onClose }) {
  const { t } = useTranslation('notifications');
  const navigation = useNavigation();
  const { title, body, eventTitle, targetId } = notification;
  return (
    <Sheet title={title} onClose={onClose}>
      <Text className="text-sm text-muted">
        {t('from', { event: eventTitle })}
      </Text>
      <Text selectable className="text-base text-ink">
        {body}
      </Text>
      <Button
        label={t('openEvent')}
        onPress={() => {
          onClose();
          navigation.navigate('Event', { eventId: targetId });
        }}
      />
    </Sheet>
  );
}
