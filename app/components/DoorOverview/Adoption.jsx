import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useAdoptActions } from '../../hooks/overview/useDoorOverview';
import { Button, Section } from '../common';

export default function Adoption({ eventId, person }) {
  const { t } = useTranslation('overview');
  const adopt = useAdoptActions(eventId);
  const words = { name: person.byName || t('someone'), count: person.actions };
  return (
    <Section icon="person-remove-outline" title={words.name}>
      <Text className="text-base text-ink">{t('adopt.why', words)}</Text>
      <Button
        small
        label={t('adopt.action', words)}
        busy={adopt.isPending}
        onPress={() => adopt.mutate(person.byUserId)}
      />
    </Section>
  );
}
