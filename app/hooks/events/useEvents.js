import { useFocusEffect } from '@react-navigation/native';
import { keepPreviousData, useQuery } from '@tanstack/react-query';
import { useCallback } from 'react';
import { fetchEvents, fetchPins } from '../../services/api/events';
import { refetchUnlessFetching } from '../../services/api/queryClient';
import { usePagedQuery } from '../common/usePagedQuery';

export const EVENTS_KEY = ['events'];
export const PINS_KEY = ['pins'];

/** Upcoming events, featured first. `filters` are those of `GET /events`. */
export function useEvents(filters = {}) {
  useFocusEffect(useCallback(() => refetchUnlessFetching(EVENTS_KEY), []));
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
