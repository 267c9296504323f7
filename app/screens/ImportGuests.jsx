import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { Button, Input, OwnEvent, Screen } from '../components/common';
import { Review } from '../components/Import';
import { useListSource } from '../hooks/guests/useImport';

function Steps({ event }) {
  const { t } = useTranslation('guests');
  const { source, text, setText, takeText, forget, picking } = useListSource();
  if (source) {
    return (
      <Review key={source.id} event={event} source={source} onChange={forget} />
    );
  }
  const hasText = text.trim() !== '';
  return (
    <Screen
      footer={
        <>
          <Button
            look={hasText ? 'outlined' : 'filled'}
            icon="document-outline"
            label={t('import.pick')}
            onPress={picking.mutate}
          />
          {hasText && <Button label={t('import.preview')} onPress={takeText} />}
        </>
      }
    >
      <Text className="text-base text-ink">{t('import.intro')}</Text>
      <Text className="text-base text-muted">{t('import.again')}</Text>
      <Input
        multiline
        numberOfLines={8}
        label={t('import.paste')}
        placeholder={t('import.example')}
        autoCapitalize="none"
        autoCorrect={false}
        value={text}
        onChangeText={setText}
      />
    </Screen>
  );
}

export default function ImportGuests({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={Steps} />;
}
