import { useFocusEffect } from '@react-navigation/native';
import { refetchUnlessFetching } from '../../services/api/queryClient';
import { useStableCallback } from '../common/useStableCallback';

/** For what others change while a screen waits beneath another, such as sales. */
export function useRefetchOnFocus(queryKey) {
  useFocusEffect(useStableCallback(() => refetchUnlessFetching(queryKey)));
}
