import { useMutation, useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { MAX_PRINTED } from '../../../rules/guests';
import { fetchPrintable } from '../../services/api/attendees';
import { printPage } from '../../services/device/print';
import { guestPaper } from '../../utils/printing/guestPapers';
import { toastInfo } from '../../utils/toast';
import { attendeesKey } from './useAttendees';

/** A mutation that prints a `kind` of paper for the tickets that `findIds()` gives. */
export function usePrinting(event, findIds) {
  const { t, i18n } = useTranslation('guests');
  return useMutation({
    async mutationFn(kind) {
      const ids = await findIds();
      const limit = MAX_PRINTED[kind];
      if (ids.length > limit) return toastInfo(t('print.tooMany', { limit }));
      const tickets = await fetchPrintable(event.id, ids);
      if (tickets.length === 0) return toastInfo(t('print.none'));
      const words = { t, language: i18n.resolvedLanguage };
      return printPage(await guestPaper(kind, event, tickets, words));
    },
    meta: { changes: [] },
  });
}

/** The query of a ticket's present code. It is not kept. */
export const useTicketCode = (eventId, ticketId) =>
  useQuery({
    queryKey: [...attendeesKey(eventId), 'code', ticketId],
    queryFn: async () => {
      const [ticket] = await fetchPrintable(eventId, [ticketId]);
      return { code: ticket?.code };
    },
    gcTime: 0,
  });
