import { useEffect, useState, useSyncExternalStore } from 'react';
import { useTick } from '../../hooks/common/useTick';
import { useDoorWords } from '../../hooks/door/useDoorWords';
import { signal } from '../../services/device/signals';
import { Banner, Empty } from '../common';
import EntryRow from './EntryRow';
import Panel from './Panel';
import ShortList from './ShortList';

const idOf = entry => entry.action.id;

export default function RecentPanel({ door, status, actions }) {
  const { t, why } = useDoorWords();
  const [undo, setUndo] = useState({});
  useTick();

  const recent = useSyncExternalStore(door.subscribe, door.recent);
  // New flags come first, or the badge would lead to a long scroll. Which ones
  // is settled on opening, so that no row moves under a thumb.
  const [pinned] = useState(
    () => new Set(recent.filter(entry => entry.isNewFlag).map(idOf)),
  );
  const rank = entry => (pinned.has(idOf(entry)) ? 0 : 1);
  const entries = recent
    .filter(({ action }) => action.kind !== 'undo')
    .sort((a, b) => rank(a) - rank(b));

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
      title={t('recent.title')}
      onClose={actions.closePanel}
      warning={undo.reason && <Banner tone="bad" text={why(undo.reason)} />}
    >
      <ShortList
        rows={entries.map((item, place) => (
          <EntryRow
            key={idOf(item)}
            entry={item}
            meaning={place}
            busy={undo.busy}
            onUndo={entry => undoEntry(entry)}
            onOpen={actions.open}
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
    </Panel>
  );
}
