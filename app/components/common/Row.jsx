import { Text, View } from 'react-native';
import Icon from './Icon';
import IconTile from './IconTile';
import Tappable from './Tappable';

/**
 * A list's line, led by an `icon` or by `leading`. With `onPress` it is a
 * button; `trailing` stands beside it.
 */
export default function Row({
  icon,
  leading,
  title,
  detail,
  meaning = title,
  onPress,
  trailing,
  children,
}) {
  const Body = onPress ? Tappable : View;
  return (
    <View className="flex-row items-center rounded-xl bg-card">
      <Body
        {...(onPress && {
          role: 'button',
          meaning,
          onPress: () => onPress(),
        })}
        className={`min-h-16 flex-1 flex-row items-center gap-3 p-3 ${onPress ? 'active:opacity-60' : ''}`}
      >
        {icon ? <IconTile name={icon} /> : leading}
        <View className="flex-1 gap-0.5">
          <Text numberOfLines={2} className="text-base font-semibold text-ink">
            {title}
          </Text>
          {Boolean(detail) && (
            <Text numberOfLines={3} className="text-sm text-muted">
              {detail}
            </Text>
          )}
          {children}
        </View>
        {onPress && !trailing && (
          <Icon name="chevron-forward" color="muted" size={20} />
        )}
      </Body>
      {trailing && <View className="pr-3">{trailing}</View>}
    </View>
  );
}
