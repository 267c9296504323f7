import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import {
  useAcceptance,
  useDeclining,
} from '../../hooks/notifications/useNotifications';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { formatDayAndTime } from '../../utils/dates';
import { Button } from '../common';

/** A ticket offer or a staff invitation that waits for an answer. */
export default function Request({ request }) {
  const { t } = useTranslation('notifications');
  const open = useOpenNotification();
  const acceptance = useAcceptance(request);
  const decline = useDeclining(request);
  const { kind, event, fromName } = request;
  return (
    <View role="group" aria-label={event.title} className="gap-0.5 pb-1">
      <Text className="text-sm font-semibold text-link">
        {t(`request.${kind}`, { name: fromName })}
      </Text>
      <Text className="text-lg font-semibold text-ink">{event.title}</Text>
      <Text className="text-sm text-muted">
        {formatDayAndTime(event.startAt, event.timezone)}
      </Text>
      <View className="flex-row gap-3 pt-2">
        <Button
          small
          look="outlined"
          className="flex-1"
          label={t(kind === 'transfer' ? 'details' : 'decline')}
          onPress={kind === 'transfer' ? () => open(request) : decline}
        />
        <Button
          small
          className="flex-1"
          label={t('accept')}
          busy={acceptance.isPending}
          onPress={acceptance.mutate}
        />
      </View>
    </View>
  );
}
