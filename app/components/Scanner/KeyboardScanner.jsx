import { useEffect, useRef, useState } from 'react';
import { TextInput } from 'react-native';
import { createTypedLine } from './typedLine';

const REFOCUS_EVERY_MS = 250;

// A phone hands a keyboard's keys only to a focused field, so an unseen one
// holds the focus whenever no other field does.
function UnseenField({ onCode }) {
  const field = useRef(null);
  const heard = useRef('');
  const [line] = useState(createTypedLine);

  useEffect(() => {
    const timer = setInterval(() => {
      if (!TextInput.State.currentlyFocusedInput()) field.current?.focus();
    }, REFOCUS_EVERY_MS);
    return () => clearInterval(timer);
  }, []);

  const endLine = () => {
    const text = line.end(performance.now()).trim();
    field.current?.clear();
    if (text) onCode(text);
  };

  const onChangeText = text => {
    // The field ignores `clear` when more keys have arrived meanwhile.
    const from = text.startsWith(heard.current) ? heard.current.length : 0;
    heard.current = text;
    for (const character of text.slice(from)) {
      if ('\r\n\t'.includes(character)) endLine();
      else line.add(character, performance.now());
    }
  };

  return (
    <TextInput
      ref={field}
      testID="keyboard-scanner"
      aria-hidden
      className="absolute h-px w-px opacity-0"
      showSoftInputOnFocus={false}
      autoCapitalize="none"
      autoComplete="off"
      autoCorrect={false}
      submitBehavior="submit"
      onChangeText={onChangeText}
      onSubmitEditing={endLine}
      // Tab moves the focus on.
      onBlur={endLine}
    />
  );
}

export default function KeyboardScanner({ onCode, enabled = true }) {
  return enabled ? <UnseenField onCode={onCode} /> : null;
}
