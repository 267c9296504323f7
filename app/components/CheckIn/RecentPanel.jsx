import { useEffect, useState } from 'react';
import { Text } from 'react-native';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { useTick } from '../../hooks/common/useTick';
import { signal } from '../../services/device/signals';
import { Banner, Empty } from '../common';
import EntryRow from './EntryRow';
import Panel from './Panel';

const isFlagged = entry => Boolean(entry.flag) && !entry.undone;

export default function RecentPanel({ checkIn }) {
  const { door, status, open, closePanel } = checkIn;
  const { t, why } = useDoorWords(checkIn);
  const [undo, setUndo] = useState({});
  useTick();

  const entries = door.recent().filter(({ action }) => action.kind !== 'undo');
  // Flags come first, or the badge would lead to a long scroll. Which ones is
  // settled on opening, so that no row moves under a thumb.
  const [pinned] = useState(
    () => new Set(entries.filter(isFlagged).map(({ action }) => action.id)),
  );
  const rank = ({ action }) => (pinned.has(action.id) ? 0 : 1);

  useEffect(() => {
    if (status.flagged > 0) door.markFlagsSeen();
  }, [door, status.flagged]);

  async function undoEntry(entry) {
    setUndo({ busy: true });
    const { confirmed, reason } = await door.undo(entry);
    signal(confirmed ? 'confirmed' : 'refused');
    setUndo({ reason });
  }

  return (
    <Panel
      onClose={closePanel}
      top={
        <Text
          role="heading"
          aria-level={2}
          className="pl-1 text-xl font-semibold text-ink"
        >
          {t('recent.title')}
        </Text>
      }
      warning={undo.reason && <Banner tone="bad" text={why(undo.reason)} />}
      isLoading={status.counting}
      rows={entries
        .sort((a, b) => rank(a) - rank(b))
        .map(item => (
          <EntryRow
            key={item.action.id}
            entry={item}
            checkIn={checkIn}
            busy={undo.busy}
            onUndo={entry => undoEntry(entry)}
            onOpen={open}
          />
        ))}
      empty={
        <Empty
          icon="time-outline"
          title={t('recent.none')}
          hint={t('recent.noneHint')}
        />
      }
    />
  );
}
