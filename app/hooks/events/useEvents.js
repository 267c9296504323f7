import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { fetchEvents, fetchPins } from '../../services/api/events';
import { fetchTowns } from '../../services/api/places';
import { refetchAfresh } from '../../services/api/queryClient';
import { useChanged } from '../common/useChanged';
import { usePagedQuery } from '../common/usePagedQuery';
import { useRefetchOnFocus } from './useRefetchOnFocus';

export const EVENTS_KEY = ['events'];
export const PINS_KEY = ['pins'];

/** Upcoming events, featured first. `filters` are those of `GET /events`. */
export function useEvents(filters = {}) {
  useRefetchOnFocus(EVENTS_KEY);
  useChanged('event', ({ id }) => id && refetchAfresh(EVENTS_KEY));
  return usePagedQuery({
    queryKey: [...EVENTS_KEY, filters],
    listName: 'events',
    fetchPage: cursor => fetchEvents(filters, cursor),
  });
}

/** Every event that passes `filters` inside a map's `box`, as pins. */
export const usePins = (filters, box) =>
  useQuery({
    queryKey: [...PINS_KEY, filters, box],
    queryFn: async () => (await fetchPins({ ...filters, ...box })).pins,
    enabled: Boolean(box),
    placeholderData: keepPreviousData,
  });

/** The largest towns in a map's `box`. A map without them is still of use. */
export const useTowns = box =>
  useQuery({
    queryKey: ['towns', box],
    queryFn: () => fetchTowns(box),
    enabled: Boolean(box),
    staleTime: Infinity,
    placeholderData: keepPreviousData,
  }).data;
