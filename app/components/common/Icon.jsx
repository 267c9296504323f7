import { memo } from 'react';
import { useColors } from '../../hooks/common/useColors';
import { Ionicons } from './iconSet';

/** Decoration: what holds it carries the label. `color` is a theme name. */
function Icon({ name, size = 24, color = 'ink' }) {
  const colors = useColors();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}

export default memo(Icon);
