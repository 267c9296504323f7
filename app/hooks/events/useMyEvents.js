import { useMutation, useQuery } from '@tanstack/react-query';
import {
  deleteDraft,
  duplicateEvent,
  fetchMyEvents,
  fetchSales,
} from '../../services/api/myEvents';
import { usePagedQuery } from '../common/usePagedQuery';
import { eventKey } from './useEvent';
import { EVENTS_KEY, PINS_KEY } from './useEvents';
import { useRefetchOnFocus } from './useRefetchOnFocus';

const MY_EVENTS_KEY = ['myEvents'];

export function useMyEvents(status) {
  useRefetchOnFocus(MY_EVENTS_KEY);
  return usePagedQuery({
    queryKey: [...MY_EVENTS_KEY, status],
    listName: 'events',
    fetchPage: cursor => fetchMyEvents({ status, cursor }),
  });
}

/** The event's standing tickets, counted by their payment status. */
export const useSales = eventId =>
  useQuery({
    queryKey: [...eventKey(eventId), 'sales'],
    queryFn: () => fetchSales(eventId),
  });

/** The queries that an edit of this event outdates. */
export const keysShowing = eventId => [
  eventKey(eventId),
  EVENTS_KEY,
  PINS_KEY,
  MY_EVENTS_KEY,
];

export const useDraftDeletion = eventId =>
  useMutation({
    mutationFn: () => deleteDraft(eventId),
    meta: { changes: [MY_EVENTS_KEY, EVENTS_KEY] },
  });

/** Takes the copy's `{ id, startAt }`. */
export const useDuplication = eventId =>
  useMutation({
    mutationFn: copy => duplicateEvent(eventId, copy),
    meta: { changes: [MY_EVENTS_KEY] },
  });
