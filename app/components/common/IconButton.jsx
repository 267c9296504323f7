import { useMemo } from 'react';
import Icon from './Icon';
import Tappable from './Tappable';

export default function IconButton({
  icon,
  label,
  color,
  className = '',
  onPress,
  children,
  ...pressable
}) {
  const content = useMemo(
    () => (
      <>
        <Icon name={icon} color={color} size={26} />
        {children}
      </>
    ),
    [icon, color, children],
  );
  return (
    <Tappable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${className}`}
      {...pressable}
    >
      {content}
    </Tappable>
  );
}
