import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useNews } from '../../hooks/events/useEventPage';
import { formatDayAndTime } from '../../utils/dates';
import { NextPage, Section } from '../common';
import LinkedText from './LinkedText';

export default function News({ event }) {
  const { t } = useTranslation('discover');
  const news = useNews(event.id);
  if (news.items.length === 0 && !news.isLoadingError) return null;
  return (
    <Section icon="megaphone-outline" title={t('event.news')}>
      {news.items.map(({ id, body, createdAt }) => (
        <View key={id} className="gap-0.5 border-l-4 border-accent pl-3">
          <Text className="text-sm text-muted">
            {formatDayAndTime(createdAt, event.timezone)}
          </Text>
          <LinkedText text={body} />
        </View>
      ))}
      <NextPage query={news} label={t('event.olderNews')} />
    </Section>
  );
}
