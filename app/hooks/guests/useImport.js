import { keepPreviousData, useMutation, useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { MAX_IMPORT_BYTES } from '../../../rules/import';
import { fetchImportProgress, sendList } from '../../services/api/guestImport';
import { pickFile } from '../../services/device/pickFile';
import { newId } from '../../utils/ids';
import { changesTickets } from './useAttendees';

const PROGRESS_EVERY_MS = 500;
const NO_MAPPING = { columns: [], values: [] };

/** The list to import: a picked file or pasted rows. Each has an `id` of its own. */
export function useListSource() {
  const [source, setSource] = useState(null);
  const [text, setText] = useState('');
  const choose = chosen => chosen && setSource({ ...chosen, id: newId() });
  return {
    source,
    text,
    setText,
    takeText: () => choose({ text }),
    forget: () => setSource(null),
    picking: useMutation({
      mutationFn: () => pickFile(MAX_IMPORT_BYTES),
      onSuccess: choose,
      meta: { changes: [] },
    }),
  };
}

/** The preview of a source under the organizer's `mapping`, and its import. */
export function useImport(event, source) {
  const [mapping, setMapping] = useState(NO_MAPPING);
  const [choices, setChoices] = useState({});
  // Cancelling frees places, which may take a problem away.
  const previewed = { ...mapping, cancelRefunded: choices.cancelRefunded };
  const preview = useQuery({
    // An edit of the event may have added the missing level, or places.
    queryKey: ['importPreview', source.id, event.updatedAt, previewed],
    queryFn: () => sendList(event.id, source, previewed),
    placeholderData: keepPreviousData,
    // Each try uploads the whole file.
    refetchOnWindowFocus: false,
    refetchOnReconnect: false,
    gcTime: 0,
  });
  const importing = useMutation({
    mutationFn: () =>
      sendList(event.id, source, { ...mapping, ...choices, apply: true }),
    // The screen shows the failure, above what is left to import.
    onError: () => preview.refetch(),
    meta: changesTickets(event.id),
  });
  const progress = useQuery({
    queryKey: ['importProgress', source.id, importing.submittedAt],
    queryFn: () => fetchImportProgress(event.id),
    enabled: importing.isPending,
    refetchInterval: PROGRESS_EVERY_MS,
    // A server that has finished reports nothing, and the bar must not fall back.
    structuralSharing: (old, now) => (old?.done > now.done ? old : now),
    gcTime: 0,
  });

  const map = changes => setMapping(before => ({ ...before, ...changes }));
  const replace = (list, row, isSame) =>
    map({ [list]: [...mapping[list].filter(it => !isSame(it)), row] });
  return {
    preview,
    importing,
    progress: progress.data,
    mapping,
    map,
    setSheet: sheet => setMapping({ ...NO_MAPPING, sheet }),
    setColumn: (index, field) =>
      replace('columns', { index, field }, it => it.index === index),
    setValue: ({ field, value }, to) =>
      replace(
        'values',
        { field, value, to },
        it => it.field === field && it.value === value,
      ),
    choices,
    choose: name => value => setChoices({ ...choices, [name]: value }),
  };
}
