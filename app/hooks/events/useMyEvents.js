import { useMutation } from '@tanstack/react-query';
import {
  deleteDraft,
  duplicateEvent,
  fetchMyEvents,
} from '../../services/api/myEvents';
import { usePagedQuery } from '../common/usePagedQuery';
import { eventKey } from './useEvent';
import { directionsKey } from './useEventPage';
import { EVENTS_KEY, PINS_KEY } from './useEvents';

const MY_EVENTS_KEY = ['myEvents'];

export const useMyEvents = status =>
  usePagedQuery({
    queryKey: [...MY_EVENTS_KEY, status],
    listName: 'events',
    fetchPage: cursor => fetchMyEvents({ status, cursor }),
  });

/** The queries that an edit of this event outdates. */
export const keysShowing = eventId => [
  eventKey(eventId),
  directionsKey(eventId),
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
export const useDuplication = (eventId, options) =>
  useMutation({
    mutationFn: copy => duplicateEvent(eventId, copy),
    meta: { changes: [MY_EVENTS_KEY] },
    ...options,
  });
