import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { MAX_QUERY_LENGTH } from '../../../rules/discovery';
import { useCities } from '../../hooks/events/useDiscovery';
import { Input, Pending, Row, Sheet } from '../common';

export default function CitySheet({ onChoose, onClose }) {
  const { t } = useTranslation('discover');
  const [text, setText] = useState('');
  const query = useCities(text);
  const cities = query.data ?? [];
  return (
    <Sheet title={t('city.title')} onClose={onClose}>
      <Text className="text-base text-muted">{t('city.why')}</Text>
      <Input
        autoFocus
        label={t('city.label')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        autoCorrect={false}
      />
      <View className="min-h-56 gap-2">
        {(query.isLoading || query.isError) && <Pending query={query} />}
        {query.data?.length === 0 && (
          <Text role="alert" className="text-base text-ink">
            {t('city.unknown')}
          </Text>
        )}
        {cities.map(city => (
          <Row
            key={`${city.lat} ${city.lng}`}
            icon="location-outline"
            title={city.name}
            detail={[city.region, city.countryName].filter(Boolean).join(', ')}
            onPress={() => onChoose(city)}
          />
        ))}
      </View>
    </Sheet>
  );
}
