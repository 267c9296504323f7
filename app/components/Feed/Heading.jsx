import { useNavigation } from '@react-navigation/native';
import { Text, View } from 'react-native';
import { Button } from '../common';

/** A title, and beside it a link `to` a screen. */
export default function Heading({ title, to, ...link }) {
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center pl-1">
      <Text
        role="heading"
        aria-level={2}
        className="flex-1 text-xl font-semibold text-ink"
      >
        {title}
      </Text>
      <Button
        small
        look="plain"
        onPress={() => navigation.navigate(to)}
        {...link}
      />
    </View>
  );
}
