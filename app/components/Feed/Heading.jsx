import { Text, View } from 'react-native';

export default function Heading({ title, children }) {
  return (
    <View className="min-h-9 flex-row items-center pl-1">
      <Text
        role="heading"
        aria-level={2}
        className="flex-1 text-xl font-semibold text-ink"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
