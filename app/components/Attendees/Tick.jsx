import { Icon, Tappable } from '../common';

export default function Tick({ label, value, onChange, className, ...rest }) {
  return (
    <Tappable
      role="checkbox"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange()}
      className={`w-12 items-center justify-center active:opacity-60 ${className}`}
      {...rest}
    >
      <Icon
        name={value ? 'checkbox' : 'square-outline'}
        color={value ? 'accent' : 'muted'}
        size={24}
      />
    </Tappable>
  );
}
