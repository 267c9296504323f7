import { keepPreviousData, useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { MAX_PAYMENTS_AT_ONCE } from '../../../rules/registrations';
import {
  fetchAttendees,
  markPayments,
  shareAttendees,
} from '../../services/api/attendees';
import { cancelTicket } from '../../services/api/tickets';
import { toastInfo, toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { usePagedQuery } from '../common/usePagedQuery';
import { useSettled } from '../common/useSettled';

/** An event's tickets as the search and filters leave them, and their export. */
export function useAttendees(eventId) {
  const [search, setSearch] = useState('');
  const [filters, setFilters] = useState({});
  const params = { ...filters, query: useSettled(search.trim()) || undefined };
  const query = usePagedQuery({
    queryKey: ['attendees', eventId, params],
    listName: 'attendees',
    fetchPage: cursor => fetchAttendees(eventId, { ...params, cursor }),
    placeholderData: keepPreviousData,
  });
  return {
    query,
    total: query.data?.pages[0].total,
    search,
    setSearch,
    filters,
    setFilters,
    filterCount: Object.values(filters).filter(Boolean).length,
    isNarrowed: Object.values(params).some(Boolean),
    showAll() {
      setSearch('');
      setFilters({});
    },
    download: useMutation({
      mutationFn: format => shareAttendees(eventId, format, params),
    }),
  };
}

/**
 * The ticked registrations: a payment is for a whole order. They stay ticked
 * through other searches, so a bank statement can be worked name by name.
 */
export function useOrderSelection() {
  const { t } = useTranslation('guests');
  const [ids, setIds] = useState([]);
  function add(attendees) {
    const added = attendees.map(attendee => attendee.registrationId);
    const all = [...new Set([...ids, ...added])];
    if (all.length > MAX_PAYMENTS_AT_ONCE) {
      toastInfo(t('payments.tooMany', { limit: MAX_PAYMENTS_AT_ONCE }));
    }
    setIds(all.slice(0, MAX_PAYMENTS_AT_ONCE));
  }
  const has = attendee => ids.includes(attendee.registrationId);
  return {
    ids,
    has,
    add,
    toggle: attendee =>
      has(attendee)
        ? setIds(ids.filter(id => id !== attendee.registrationId))
        : add([attendee]),
    clear: () => setIds([]),
  };
}

/** A mutation that takes the new `paymentStatus` of these registrations. */
export function usePayments(eventId, registrationIds, onMarked) {
  const { t } = useTranslation('guests');
  return useMutation({
    mutationFn: paymentStatus =>
      markPayments(eventId, { registrationIds, paymentStatus }),
    onSuccess({ registrations }, paymentStatus) {
      const count = registrations.length;
      toastSuccess(t(`payments.${paymentStatus}.done`, { count }));
      onMarked?.();
    },
  });
}

export function useCancellation({ id, holderName: name }) {
  const { t } = useTranslation('guests');
  const confirm = useConfirm();
  const { mutate, isPending } = useMutation({
    mutationFn: () => cancelTicket(id),
    onSuccess: () => toastSuccess(t('attendees.cancelled')),
  });
  return {
    isPending,
    async ask() {
      const question = t('attendees.cancelling', { returnObjects: true, name });
      if (await confirm(question)) mutate();
    },
  };
}
