import { useIsFocused } from '@react-navigation/native';
import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { exportName } from '../../../rules/guests';
import { isSearchable } from '../../../rules/search/patterns';
import {
  fetchAttendee,
  fetchAttendees,
  shareAttendees,
} from '../../services/api/attendees';
import { fetchOverview } from '../../services/api/doorOverview';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSettled } from '../common/useSettled';
import { eventKey } from '../events/useEvent';

// A laptop shows half of this at once.
const PAGE_SIZE = 50;
const REFRESH_MS = 15_000;
const MAX_PAGES_REFRESHED = 4;

export const attendeesKey = eventId => ['attendees', eventId];

/** The `meta` of a mutation that changes an event's tickets. */
export const changesTickets = eventId => ({
  changes: [attendeesKey(eventId), eventKey(eventId)],
});

/** An event's tickets as the search and filters leave them. */
export function useAttendees(eventId, firstFilters = {}) {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState(firstFilters);
  const isFocused = useIsFocused();
  const typed = useSettled(search.trim());
  const params = { ...filters, query: isSearchable(typed) ? typed : undefined };
  const query = usePagedQuery({
    queryKey: [...attendeesKey(eventId), 'list', params],
    listName: 'attendees',
    fetchPage: async cursor => ({
      ...(await fetchAttendees(eventId, {
        ...params,
        cursor,
        limit: PAGE_SIZE,
      })),
      question: JSON.stringify(params),
    }),
    placeholderData: keepPreviousData,
    // People arrive and register while it is open. A refresh reads every page.
    refetchInterval: ({ state }) =>
      isFocused &&
      state.data?.pages.length <= MAX_PAGES_REFRESHED &&
      REFRESH_MS,
  });
  const { total, isSimilar, question } = query.data?.pages[0] ?? {};
  return {
    query,
    params,
    total,
    isSimilar,
    // What the rows on screen answer. The list starts at the top when it changes.
    question,
    search,
    setSearch,
    filters,
    setFilters,
    isNarrowed: Object.values(params).some(Boolean),
    showAll() {
      setSearch('');
      setFilters({});
    },
  };
}

export const useAttendee = (eventId, ticketId) =>
  useQuery({
    queryKey: [...attendeesKey(eventId), 'one', ticketId],
    queryFn: () => fetchAttendee(eventId, ticketId),
    // A form starts from it, and must not start from an old copy.
    gcTime: 0,
  });

/** The dates of the event's days that have begun. */
export const useEventDays = eventId =>
  useQuery({
    queryKey: ['eventDays', eventId],
    queryFn: () => fetchOverview(eventId),
    select: ({ days }) => days.map(day => day.date),
  }).data ?? [];

/** A mutation that takes the format. */
export function useExport(event, params) {
  const { t } = useTranslation('guests');
  return useMutation({
    mutationFn(format) {
      const fileName = exportName(event, t('export.fileName'), format);
      return shareAttendees(event.id, format, fileName, params);
    },
    meta: { changes: [] },
  });
}
