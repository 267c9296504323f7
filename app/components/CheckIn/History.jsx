import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../common';
import EntryRow from './EntryRow';
import Group from './Group';

// A long history must not hold up the verdict that is drawn with it.
const NEWEST = 2;

export default function History({ visitId, entries, controls }) {
  const { t } = useTranslation('door');
  const { seen, busy, perform } = controls;
  const [openFor, setOpenFor] = useState(null);
  const shown = openFor === visitId ? entries : entries.slice(0, NEWEST);
  return (
    <Group title={t('history')}>
      {shown.map((entry, place) => (
        <EntryRow
          // eslint-disable-next-line react/no-array-index-key -- the next card reuses the row
          key={place}
          entry={entry}
          meaning={`${seen} ${entry.action.id}`}
          busy={busy}
          onUndo={() => perform('undo', entry)}
        />
      ))}
      {shown.length < entries.length && (
        <Button
          small
          look="plain"
          label={t('allHistory', { count: entries.length })}
          onPress={() => setOpenFor(visitId)}
        />
      )}
    </Group>
  );
}
