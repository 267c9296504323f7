import { memo, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { nextPaint } from '../../utils/nextPaint';
import { Button } from '../common';
import EntryRow from './EntryRow';
import Group from './Group';

const NEWEST = 2;
const UNSEEN = { opacity: 0 };

const Entries = memo(({ visitId, entries, controls }) => {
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
});

/**
 * From one ticket to the next, the verdict is painted first. Until then the
 * last ticket's entries keep their room unseen, and `perform` ignores them.
 */
export default function History(props) {
  const { visitId } = props;
  const [lagging, setLagging] = useState(props);
  useEffect(() => {
    nextPaint().then(() => setLagging(props));
  }, [props]);
  const isStale = lagging.visitId !== visitId;
  return (
    <View style={isStale && UNSEEN}>
      <Entries {...(isStale ? lagging : props)} />
    </View>
  );
}
