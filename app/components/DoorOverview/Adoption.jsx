import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import {
  useAdoptActions,
  useDiscardActions,
} from '../../hooks/overview/useDoorOverview';
import { Button, Section } from '../common';

export default function Adoption({ eventId, person }) {
  const { t } = useTranslation('overview');
  const adopt = useAdoptActions(eventId);
  const discard = useDiscardActions(eventId);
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
      <Button
        small
        look="danger"
        label={t('discard.action')}
        busy={discard.isPending}
        onPress={() => discard.ask(person.byUserId, words)}
      />
    </Section>
  );
}
