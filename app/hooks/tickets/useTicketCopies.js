import { useMutation } from '@tanstack/react-query';
import { calendarPath } from '../../services/api/tickets';
import { printPage } from '../../services/device/print';
import { shareDownload } from '../../services/device/shareFile';
import { ticketPaper } from '../../utils/printing/ticket';

const meta = { changes: [] };

/** Mutations that put a ticket on paper, and its event in the calendar. */
export const useTicketCopies = ticket => ({
  printing: useMutation({
    meta,
    mutationFn: () => printPage(ticketPaper(ticket)),
  }),
  calendar: useMutation({
    meta,
    mutationFn: () => shareDownload(calendarPath(ticket.id), 'event.ics'),
  }),
});
