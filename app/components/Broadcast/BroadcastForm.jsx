import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useBroadcast } from '../../hooks/notifications/useAnnouncement';
import { Choices, Finished, FormField, Screen, StepButton } from '../common';

export default function BroadcastForm({ event }) {
  const { t } = useTranslation('broadcast');
  const { form, sent } = useBroadcast(event.id);
  if (sent) {
    const count = sent.recipients;
    return (
      <Finished
        icon={count > 0 ? 'checkmark-circle-outline' : 'people-outline'}
        title={t('broadcast.reached', { count })}
        hint={t(count > 0 ? 'broadcast.reachedHint' : 'broadcast.nobodyHint')}
      />
    );
  }
  return (
    <Screen footer={<StepButton form={form} label={t('broadcast.send')} />}>
      <Text className="text-base text-muted">
        {t('broadcast.intro', { event: event.title })}
      </Text>
      <View className="gap-1">
        <Text className="text-base text-muted">{t('broadcast.to')}</Text>
        <Choices
          wrap
          label={t('broadcast.to')}
          options={[
            { value: undefined, label: t('broadcast.everyone') },
            ...event.levels.map(({ id, name }) => ({ value: id, label: name })),
          ]}
          value={form.values.levelId}
          onChange={levelId => form.setFieldValue('levelId', levelId)}
        />
      </View>
      <FormField form={form} name="title" label={t('broadcast.title')} />
      <FormField
        multiline
        form={form}
        name="body"
        label={t('broadcast.body')}
      />
    </Screen>
  );
}
