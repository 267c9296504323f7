import { Text, View } from 'react-native';

// A longer title is set smaller, so that it is still read whole.
const MAX_LARGE_LETTERS = 32;

export default function HeroCard({ lead, title, corner, children }) {
  const size = title?.length > MAX_LARGE_LETTERS ? 'text-xl' : 'text-3xl';
  return (
    <View className="gap-3 rounded-3xl bg-hero p-5">
      <View className="flex-row items-center gap-3">
        <View className="flex-1">
          {lead && (
            <Text className="text-base font-medium text-haze">{lead}</Text>
          )}
          <Text
            role="heading"
            numberOfLines={3}
            className={`font-semibold text-snow ${size}`}
          >
            {title}
          </Text>
        </View>
        {corner}
      </View>
      {children}
    </View>
  );
}
