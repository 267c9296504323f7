import { useEffect, useState } from 'react';

const PAUSE_MS = 250;

/** What is being typed, once the typing pauses. */
export function useSettled(value) {
  const [settled, setSettled] = useState(value);
  useEffect(() => {
    const timer = setTimeout(() => setSettled(value), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
