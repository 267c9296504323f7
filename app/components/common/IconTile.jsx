import { View } from 'react-native';
import Icon from './Icon';

/** The icon that leads a line on a card. */
export default function IconTile({ name }) {
  return (
    <View className="h-11 w-11 items-center justify-center rounded-lg bg-page">
      <Icon name={name} />
    </View>
  );
}
