import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { AUDIENCES } from '../../rules/broadcasts';
import { useBroadcast } from '../hooks/notifications/useAnnouncement';
import {
  Finished,
  FormField,
  LabelledChoices,
  OwnEvent,
  Reach,
  Screen,
  StepButton,
} from '../components/common';

function BroadcastForm({ event }) {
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
  const { audience, levelId } = form.values;
  return (
    <Screen footer={<StepButton form={form} label={t('broadcast.send')} />}>
      <Text className="text-base text-muted">
        {t(
          event.status === 'cancelled'
            ? 'broadcast.introCancelled'
            : 'broadcast.intro',
          { event: event.title },
        )}
      </Text>
      <LabelledChoices
        label={t('broadcast.to')}
        options={AUDIENCES.map(value => ({
          value,
          label: t(`broadcast.audiences.${value}`),
        }))}
        value={audience}
        onChange={value => form.setFieldValue('audience', value)}
      />
      {event.levels.length > 1 && (
        <LabelledChoices
          label={t('broadcast.level')}
          options={[
            { value: undefined, label: t('broadcast.anyLevel') },
            ...event.levels.map(({ id, name }) => ({
              value: id,
              label: name,
            })),
          ]}
          value={levelId}
          onChange={value => form.setFieldValue('levelId', value)}
        />
      )}
      <Reach eventId={event.id} audience={audience} levelId={levelId} />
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

export default function Broadcast({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={BroadcastForm} />;
}
