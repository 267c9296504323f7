import { useRef } from 'react';
import { isWallTime } from '../../../rules/wallTime';
import { useEditing } from '../../hooks/editor/useEventForm';
import { endAfterMove } from '../../utils/eventForm/move';
import { TimeField } from './Field';

const HOUR_MS = 3_600_000;

/**
 * A start and an end that follows it; an empty end is set `hours` later.
 * `alsoMoved(from, to)` gives more changes, by path.
 */
export default function TimeSpan({ start, end, hours, hint, alsoMoved }) {
  const { change } = useEditing();
  // A browser's field holds no time while one of its parts is being typed.
  const lastStart = useRef(start.value);
  const moveStart = to => {
    if (isWallTime(start.value)) lastStart.current = start.value;
    const from = lastStart.current;
    const span = { start: from, end: end.value };
    change({
      [start.path]: to,
      [end.path]: endAfterMove(span, to, hours * HOUR_MS),
      ...alsoMoved?.(from, to),
    });
  };
  return (
    <>
      <TimeField {...start} hint={hint} onChange={moveStart} />
      <TimeField {...end} />
    </>
  );
}
