import { useEffect } from 'react';
import { useStableCallback } from '../../hooks/common/useStableCallback';
import { createTypedLine } from './typedLine';

const FIELDS = 'textarea, input:not([type=checkbox], [type=radio])';

// Scanners send a line feed as Ctrl+J, which would open the downloads.
const endsLine = ({ key, ctrlKey }) =>
  key === 'Enter' || key === 'Tab' || (ctrlKey && key.toLowerCase() === 'j');
const isCharacter = ({ key, ctrlKey, metaKey }) =>
  key.length === 1 && !ctrlKey && !metaKey;

function swallow(event) {
  event.preventDefault();
  event.stopPropagation();
}

function listen(onCode) {
  const line = createTypedLine();
  // Enter and Space press a button only for someone who came to it by Tab.
  // After a tap it has the focus too, and a scanner's keys must pass it by.
  let isTabbing = false;

  function onKey(event) {
    // A browser's autofill sends events without a key.
    if (!event.key || event.target.matches(FIELDS)) return;
    if (isCharacter(event)) {
      if (event.key !== ' ') isTabbing = false;
      if (isTabbing) return;
      swallow(event);
      line.add(event.key, event.timeStamp);
    } else if (endsLine(event)) {
      const text = line.end(event.timeStamp).trim();
      isTabbing ||= !text && event.key === 'Tab';
      if (!isTabbing) swallow(event);
      if (text) onCode(text);
    }
  }

  const listening = new AbortController();
  const options = { capture: true, signal: listening.signal };
  window.addEventListener('keydown', onKey, options);
  window.addEventListener(
    'pointerdown',
    event => {
      isTabbing = false;
      line.end(event.timeStamp);
    },
    options,
  );
  return () => listening.abort();
}

export default function KeyboardScanner({ onCode, enabled = true }) {
  const hear = useStableCallback(onCode);
  useEffect(() => (enabled ? listen(hear) : undefined), [enabled, hear]);
  return null;
}
