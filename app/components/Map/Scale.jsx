import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { scaleAt } from './mercator';

const MAX_PIXELS = 100;

export default function Scale({ camera }) {
  const { t } = useTranslation('discover');
  const { metres, pixels } = scaleAt(camera, MAX_PIXELS);
  return (
    <View
      className="absolute left-2 top-2 rounded-md bg-card px-1.5 pb-1.5"
      style={{ pointerEvents: 'none' }}
    >
      <Text className="text-xs text-ink">
        {metres < 1000
          ? t('map.metres', { number: metres })
          : t('map.kilometres', { number: metres / 1000 })}
      </Text>
      <View
        className="h-1 border-x border-b border-ink"
        style={{ width: pixels }}
      />
    </View>
  );
}
