import { useMemo, useRef } from 'react';
import { errorsOf } from '../../utils/eventForm';

// Leaves the title of the field's row or section in view too.
const ROOM_ABOVE = 72;

/** After each failed save, scrolls the first wrong field into view, once. */
export function useErrorReveal(failure) {
  const scroll = useRef(null);
  const content = useRef(null);
  const reveal = useMemo(() => {
    let [first] = Object.keys(errorsOf(failure?.fields));
    return (path, view) => {
      if (path !== first) return;
      first = null;
      view.measureLayout(content.current, (x, y) =>
        scroll.current?.scrollTo({ y: Math.max(0, y - ROOM_ABOVE) }),
      );
    };
  }, [failure]);
  return { scroll, content, reveal };
}
