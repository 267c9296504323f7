import { failure } from '../failures.js';
import { createRepeater } from '../repeater.js';
import { parse, readTexts } from '../stores/reading.js';
import { TICKETS_PER_BLOCK, createList } from './list.js';

const SAVE_DELAY_MS = 1000;
const KINDS = ['tickets', 'actions'];

export const FROM_THE_START = { cursor: null, position: 0 };

function markAllUnsaved({ size, unsaved }) {
  for (let block = 0; block * TICKETS_PER_BLOCK < size(); block += 1) {
    KINDS.forEach(kind => unsaved[kind].add(block));
  }
}

/** The head, then the blocks that have changed. One write keeps them in step. */
export function unsavedChanges({ head, lines, unsaved }, keys) {
  const changes = [[keys.head, JSON.stringify(head)]];
  for (const kind of KINDS) {
    for (const block of unsaved[kind]) {
      const first = block * TICKETS_PER_BLOCK;
      const text = lines[kind]
        .slice(first, first + TICKETS_PER_BLOCK)
        .join('\n');
      changes.push([keys[kind] + `${block}`.padStart(6, '0'), text]);
    }
    unsaved[kind].clear();
  }
  return changes;
}

/**
 * Gives the stored `list` and its `headText`. `isExact` is false when its
 * blocks are not the stored ones, place for place.
 */
export async function readList(ports, keys) {
  const { store } = ports;
  await store.migrate();
  const headText = await store.get(keys.head);
  const head = parse(headText);
  if (!head) return { list: createList(ports), headText, isExact: false };
  const list = createList(ports, head);
  const actionBlocks = new Map();
  let isDamaged = false;
  await readTexts(ports, keys.actions, (text, name) =>
    actionBlocks.set(name, text),
  );
  await readTexts(ports, keys.tickets, (text, name) => {
    const tickets = text.split('\n');
    const actions = actionBlocks.get(name)?.split('\n');
    if (text.endsWith(']') && tickets.length === actions?.length) {
      tickets.forEach((line, at) => list.restore(line, actions[at]));
    } else isDamaged = true;
  });
  // The leading tab may have written meanwhile: its blocks need its head.
  if ((await store.get(keys.head)) !== headText) throw failure('list_moved');
  if (isDamaged) {
    list.updateHead({ ...FROM_THE_START, isComplete: false });
    list.forgetCounts();
  }
  return { list, headText, isExact: !isDamaged };
}

/**
 * Stores a list's changes, while this tab is the leading one.
 * @param {object} read as `readList` gives it; with no `headText` it failed
 */
export function createListWriter(
  ports,
  { keys, writes, read, isLeading, describe, onErased },
) {
  const { store, clock } = ports;
  const { list } = read;
  let { headText, isExact } = read;
  let isStopped = false;
  let cancelDelay = null;

  async function save() {
    // Half a download must not replace a list that is only unread.
    const mayReplace = headText !== undefined || list.head.isComplete;
    if (!isLeading() || !mayReplace || !list.head.setup.event) return undefined;
    let changes;
    const outcome = await writes.write(() => {
      if (isStopped) return undefined;
      if (!isExact) markAllUnsaved(list);
      list.updateHead({ ...describe(), writeId: ports.newId() });
      changes = unsavedChanges(list, keys);
      const clear = isExact ? [] : [keys.tickets, keys.actions];
      return { changes, clear, guard: [keys.head, headText ?? null] };
    });
    if (!changes) return undefined;
    isExact = outcome === 'written';
    if (outcome === 'failed') throw failure('store_failed');
    // If another tab has written since, this one's list replaces that one's.
    headText = isExact ? changes[0][1] : await store.get(keys.head);
    if (headText === null && !isStopped) onErased();
    return isExact ? undefined : 0;
  }
  const saving = createRepeater(ports, save);

  return {
    save: saving.run,
    saveSoon() {
      cancelDelay ??= clock.after(SAVE_DELAY_MS, () => {
        cancelDelay = null;
        saving.nudge();
      });
    },
    stop() {
      isStopped = true;
      cancelDelay?.();
      saving.stop();
    },
  };
}
