import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { sumOf } from '../../../rules/events';
import { formatWhen } from '../../utils/dates';
import { Badge, HeroCard, Meter } from '../common';

const TONE = { draft: 'neutral', published: 'good', cancelled: 'bad' };

export default function Standing({ event }) {
  const { t } = useTranslation('organizer');
  const { title, status, levels, places } = event;
  const sold = sumOf(levels, 'sold');
  const isUnlisted = status === 'published' && event.unlisted;
  return (
    <HeroCard lead={formatWhen(event)} title={title}>
      <Badge
        tone={TONE[status]}
        label={t(`hub.status.${isUnlisted ? 'unlisted' : status}`)}
      />
      {status === 'published' && (
        <Meter part={sold} whole={places} track="bg-raised" />
      )}
      <Text className="text-base text-haze">
        {t(`hub.standing.${status}`, { sold, places })}
      </Text>
    </HeroCard>
  );
}
