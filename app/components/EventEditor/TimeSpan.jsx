import { useEditing } from '../../hooks/editor/useEventForm';
import { endAfterMove } from '../../utils/wallTime';
import { TimeField } from './Field';

const HOUR_MS = 3_600_000;

/** A start and an end that follows it; an empty end is set `hours` later. */
export default function TimeSpan({ startPath, endPath, start, end, hours }) {
  const { set } = useEditing();
  const moveStart = moved => {
    set(startPath, moved);
    set(endPath, endAfterMove({ start, end }, moved, hours * HOUR_MS));
  };
  return (
    <>
      <TimeField path={startPath} value={start} onChange={moveStart} />
      <TimeField path={endPath} value={end} />
    </>
  );
}
