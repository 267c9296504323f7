import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useNewsPost } from '../hooks/notifications/useAnnouncement';
import {
  Finished,
  FormField,
  OwnEvent,
  Reach,
  Screen,
  StepButton,
} from '../components/common';

function NewsForm({ event }) {
  const { t } = useTranslation('broadcast');
  const { form, sent } = useNewsPost(event.id);
  if (sent) {
    return <Finished title={t('news.posted')} hint={t('news.postedHint')} />;
  }
  return (
    <Screen footer={<StepButton form={form} label={t('news.post')} />}>
      <Text className="text-base text-muted">
        {t('news.intro', { event: event.title })}
      </Text>
      <Reach eventId={event.id} />
      <FormField multiline form={form} name="body" label={t('news.body')} />
    </Screen>
  );
}

export default function PostNews({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={NewsForm} />;
}
