import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { may } from '../../../rules/roles';
import { joinEventGroup, openThread } from '../../services/api/chat';
import { GROUPS, useInbox } from './useInbox';

const meta = { changes: [GROUPS] };

/** The ways from an event into its conversations, each a mutation. */
export function useEventChat(event) {
  const navigation = useNavigation();
  const { items } = useInbox();
  const onSuccess = group =>
    navigation.navigate('Conversation', { groupId: group.id });
  return {
    isMember: items.some(group => group.id === event.id),
    isOrganizer: may(event.role, 'manage'),
    join: useMutation({
      mutationFn: () => joinEventGroup(event.id),
      meta,
      onSuccess,
    }),
    ask: useMutation({
      mutationFn: () => openThread(event.id),
      meta,
      onSuccess,
    }),
  };
}
