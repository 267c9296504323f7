import { Text, View } from 'react-native';

/** A titled part of a ticket's card. */
export default function Group({ title, children }) {
  return (
    <View className="gap-2">
      <Text
        role="heading"
        aria-level={3}
        className="px-1 text-sm font-semibold text-muted"
      >
        {title}
      </Text>
      {children}
    </View>
  );
}
