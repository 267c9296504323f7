import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useUser } from '../../hooks/account/useSession';
import { Button, Row, Sheet } from '../common';
import MutedMembers from './MutedMembers';

export default function Options({ group, onLeave, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const isOrganizer = useUser()?.id === group.organizerId;
  const closingFirst = act => () => {
    onClose();
    act();
  };
  return (
    <Sheet title={t('options.label')} onClose={onClose}>
      <Row
        icon="calendar-outline"
        title={group.eventTitle}
        detail={t('conversation.toEvent')}
        onPress={closingFirst(() =>
          navigation.navigate('Event', { eventId: group.eventId }),
        )}
      />
      {isOrganizer && <MutedMembers groupId={group.id} />}
      <Button
        look="danger"
        label={t(`options.${group.kind}.leave`)}
        onPress={closingFirst(onLeave)}
      />
    </Sheet>
  );
}
