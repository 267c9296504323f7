import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { MAX_QUERY_LENGTH, RADII_KM } from '../../../rules/discovery';
import { Button, Choices, Input } from '../common';

function NearMe({ origin, isLocating, locate, startFrom }) {
  const { t } = useTranslation('discover');
  const label = origin?.name ?? t('search.nearMe');
  return (
    <Button
      small
      label={label}
      aria-label={origin ? `${label}. ${t('search.anywhere')}` : label}
      look={origin ? 'accent' : 'outlined'}
      icon={origin ? 'close' : 'navigate-outline'}
      busy={isLocating}
      className="shrink"
      onPress={origin ? () => startFrom(null) : locate}
    />
  );
}

export default function Controls({ text, setText, view, setView, near }) {
  const { t } = useTranslation('discover');
  return (
    <View className="gap-2 px-3 pt-3">
      <Input
        hideLabel
        label={t('search.label')}
        placeholder={t('search.placeholder')}
        value={text}
        onChangeText={setText}
        maxLength={MAX_QUERY_LENGTH}
        inputMode="search"
        autoCorrect={false}
        clearButtonMode="while-editing"
      />
      <View className="flex-row items-center justify-between gap-2">
        <NearMe {...near} />
        <Choices
          wrap
          label={t('search.view')}
          value={view}
          onChange={setView}
          options={['list', 'map'].map(value => ({
            value,
            label: t(`search.${value}`),
          }))}
        />
      </View>
      {near.origin && (
        <Choices
          label={t('search.radius')}
          value={near.radius}
          onChange={near.setRadius}
          options={RADII_KM.map(km => ({
            value: km,
            label: t('search.km', { km }),
          }))}
        />
      )}
    </View>
  );
}
