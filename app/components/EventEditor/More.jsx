import { useState } from 'react';
import { useEditing } from '../../hooks/editor/useEventForm';
import { isWithin } from '../../utils/eventForm';
import { Button } from '../common';

/**
 * The fields of a row that most events leave alone, behind a button. They show
 * by themselves when one of `keys` has a value or an error.
 */
export default function More({
  label,
  row,
  path,
  keys,
  isUsed = keys.some(key => row[key]),
  children,
}) {
  const { errors } = useEditing();
  const [isOpen, setOpen] = useState(false);
  const hasError = key =>
    Object.keys(errors).some(at => isWithin(at, `${path}.${key}`));
  if (!isOpen && (isUsed || keys.some(hasError))) {
    setOpen(true);
  }
  if (isOpen) return children;
  return (
    <Button
      small
      look="plain"
      icon="options-outline"
      label={label}
      className="self-start px-0"
      onPress={() => setOpen(true)}
    />
  );
}
