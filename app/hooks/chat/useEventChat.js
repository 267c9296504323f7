import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { joinEventGroup, openThread } from '../../services/api/chat';
import { useInbox } from './useInbox';
import { useUser } from '../account/useSession';

/** The ways from an event into its conversations, each a mutation. */
export function useEventChat(event) {
  const navigation = useNavigation();
  const user = useUser();
  const { items } = useInbox();
  const onSuccess = group =>
    navigation.navigate('Conversation', { groupId: group.id });
  return {
    isMember: items.some(group => group.id === event.id),
    isOrganizer: event.organizerId === user?.id,
    join: useMutation({
      mutationFn: () => joinEventGroup(event.id),
      onSuccess,
    }),
    ask: useMutation({ mutationFn: () => openThread(event.id), onSuccess }),
  };
}
