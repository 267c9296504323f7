import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useLeaveGroup } from '../../hooks/chat/useGroup';
import { Button, Row, Sheet } from '../common';
import MutedMembers from './MutedMembers';

export default function Options({ group, onClose }) {
  const { t } = useTranslation('chat');
  const navigation = useNavigation();
  const leaving = useLeaveGroup(group, onClose);
  // Asked in this same sheet: iOS cannot present one while another closes.
  const [isAsking, setAsking] = useState(false);
  const say = key => t(`options.${group.kind}.${key}`);

  if (isAsking) {
    return (
      <Sheet title={say('leaveTitle')} onClose={onClose}>
        <Text className="text-base text-ink">{say('leaveBody')}</Text>
        <Button
          key="confirm"
          look="danger"
          label={say('leave')}
          busy={leaving.isPending}
          onPress={() => leaving.mutate()}
        />
        <Button label={t('common:goBack')} onPress={() => setAsking(false)} />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('options.label')} onClose={onClose}>
      <Row
        icon="calendar-outline"
        title={group.eventTitle}
        detail={t('conversation.toEvent')}
        onPress={() => {
          onClose();
          navigation.navigate('Event', { eventId: group.eventId });
        }}
      />
      {group.mayMute && <MutedMembers groupId={group.id} />}
      <Button
        look="danger"
        label={say('leave')}
        onPress={() => setAsking(true)}
      />
    </Sheet>
  );
}
