import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { fetchAttendeeIds } from '../../services/api/attendees';

/**
 * The ids of the ticked tickets. They stay ticked through other searches. Select
 * all ticks those who pass the filters now, and nobody who registers later.
 */
export function useSelection(eventId, params) {
  const [ids, setIds] = useState(new Set());
  const change = (some, method) =>
    setIds(before => {
      const after = new Set(before);
      some.forEach(id => after[method](id));
      return after;
    });
  return {
    ids,
    toggle: id => change([id], ids.has(id) ? 'delete' : 'add'),
    remove: some => change(some, 'delete'),
    clear: () => setIds(new Set()),
    // It replaces what was ticked, so that nobody out of sight is acted on.
    selectAll: useMutation({
      mutationFn: () => fetchAttendeeIds(eventId, params),
      onSuccess: all => setIds(new Set(all)),
      meta: { changes: [] },
    }),
  };
}
