import { useMutation, useQuery } from '@tanstack/react-query';
import {
  fetchFavorite,
  fetchFavorites,
  saveFavorite,
} from '../../services/api/events';
import { queryClient } from '../../services/api/queryClient';
import { usePagedQuery } from '../common/usePagedQuery';
import { EVENTS_KEY } from './useEvents';

const FAVORITES_KEY = [...EVENTS_KEY, 'favorites'];

export const useFavorites = () =>
  usePagedQuery({
    queryKey: FAVORITES_KEY,
    listName: 'events',
    fetchPage: fetchFavorites,
  });

export const useIsFavorite = eventId =>
  useQuery({
    queryKey: ['favorite', eventId],
    queryFn: () => fetchFavorite(eventId),
  }).data?.favorite ?? false;

// Without this a heart would flip back until its list has been fetched again.
function showEverywhere({ eventId, favorite }) {
  const marked = event =>
    event.id === eventId ? { ...event, favorite } : event;
  queryClient.setQueryData(['favorite', eventId], { favorite });
  queryClient.setQueriesData(
    { queryKey: EVENTS_KEY },
    list =>
      list && {
        ...list,
        pages: list.pages.map(page => ({
          ...page,
          events: page.events.map(marked),
        })),
      },
  );
}

/** `[isOn, toggle]`. It flips at once, and back if the server is not reached. */
export function useHeart(eventId, isSaved) {
  const { mutate, isPending, variables } = useMutation({
    mutationFn: wish => saveFavorite(wish.eventId, wish.favorite),
    onSuccess: (answer, wish) => showEverywhere(wish),
    meta: { changes: [FAVORITES_KEY] },
    // Quick taps reach the server in their order.
    scope: { id: 'favorites' },
  });
  // A list may have handed this card to another event meanwhile.
  const isOn =
    isPending && variables.eventId === eventId ? variables.favorite : isSaved;
  return [isOn, () => mutate({ eventId, favorite: !isOn })];
}
