import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useOpenNotification } from '../../hooks/notifications/useOpenNotification';
import { useTick } from '../../hooks/common/useTick';
import { formatAgo } from '../../utils/dates';
import { Badge, Row } from '../common';

const MINUTE_MS = 60_000;
const ICONS = {
  news: 'newspaper-outline',
  broadcast: 'megaphone-outline',
  transfer: 'swap-horizontal',
  reminder: 'alarm-outline',
  staff_invite: 'scan',
  registration: 'ticket-outline',
};

export default function NotificationRow({ notification }) {
  const { t } = useTranslation('notifications');
  const open = useOpenNotification();
  useTick();
  const { kind, title, body, read, createdAt, eventTitle } = notification;
  const isFresh = Date.now() - Date.parse(createdAt) < MINUTE_MS;
  const when = isFresh ? t('justNow') : formatAgo(createdAt);
  return (
    <Row
      icon={ICONS[kind]}
      title={title}
      detail={body}
      onPress={() => open(notification)}
    >
      <View className="flex-row items-center gap-2 pt-1">
        {!read && <Badge tone="accent" label={t('unread')} />}
        <Text numberOfLines={1} className="flex-1 text-sm text-muted">
          {kind === 'broadcast' ? `${when} · ${eventTitle}` : when}
        </Text>
      </View>
    </Row>
  );
}
