import { Pressable } from 'react-native';
import Icon from './Icon';

export default function IconButton({
  icon,
  label,
  color,
  className = '',
  onPress,
  children,
  ...pressable
}) {
  return (
    <Pressable
      role="button"
      aria-label={label}
      onPress={() => onPress()}
      className={`h-12 w-12 items-center justify-center rounded-full active:opacity-60 ${className}`}
      {...pressable}
    >
      <Icon name={icon} color={color} size={26} />
      {children}
    </Pressable>
  );
}
