import { useMemo } from 'react';
import { ActivityIndicator, Text } from 'react-native';
import { useColors } from '../../hooks/common/useColors';
import Icon from './Icon';
import Tappable from './Tappable';

const LOOKS = {
  filled: { box: 'bg-ink', text: 'text-page', color: 'page' },
  outlined: {
    box: 'border border-ink bg-card',
    text: 'text-ink',
    color: 'ink',
  },
  accent: { box: 'bg-accent', text: 'text-night', color: 'night' },
  danger: {
    box: 'border border-danger bg-card',
    text: 'text-danger',
    color: 'danger',
  },
  plain: { box: '', text: 'text-link', color: 'link' },
};

export default function Button({
  label,
  icon,
  look = 'filled',
  small = false,
  busy = false,
  disabled = false,
  className = '',
  onPress,
  ...pressable
}) {
  const colors = useColors();
  const { box, text, color } = LOOKS[look];
  // With the same content, the next ticket's card need not draw its buttons again.
  const content = useMemo(
    () => (
      <>
        {busy && <ActivityIndicator color={colors[color]} aria-hidden />}
        {icon && !busy && (
          <Icon name={icon} color={color} size={small ? 20 : 24} />
        )}
        <Text
          className={`shrink text-center font-semibold ${small ? 'text-base' : 'text-xl'} ${text}`}
        >
          {label}
        </Text>
      </>
    ),
    [busy, color, colors, icon, label, small, text],
  );
  return (
    <Tappable
      role="button"
      aria-busy={busy}
      meaning={label}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`flex-row items-center justify-center gap-2 rounded-xl px-4 py-2 active:opacity-60 ${small ? 'min-h-11' : 'min-h-16'} ${disabled ? 'opacity-50' : ''} ${box} ${className}`}
      {...pressable}
    >
      {content}
    </Tappable>
  );
}
