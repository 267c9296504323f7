import { Text, View } from 'react-native';

export default function HeroCard({ lead, title, corner, children }) {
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
            className="text-3xl font-semibold text-snow"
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
