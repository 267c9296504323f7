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
  const { kind, title, body, read, createdAt, eventTitle, outcome } =
    notification;
  const isFresh = Date.now() - Date.parse(createdAt) < MINUTE_MS;
  const when = isFresh ? t('justNow') : formatAgo(createdAt);
  return (
    <Row
      icon={ICONS[kind]}
      title={title}
      meaning={notification.id}
      onPress={() => open(notification)}
    >
      {/* Long enough for a move's old and new time and venue. */}
      <Text
        numberOfLines={kind === 'broadcast' ? 3 : 8}
        className="text-sm text-muted"
      >
        {body}
      </Text>
      <View className="flex-row items-center gap-2 pt-1">
        {!read && !outcome && <Badge tone="accent" label={t('unread')} />}
        {outcome && <Badge tone="neutral" label={t(`outcome.${outcome}`)} />}
        <Text numberOfLines={1} className="flex-1 text-sm text-muted">
          {kind === 'broadcast' && eventTitle
            ? `${when} · ${eventTitle}`
            : when}
        </Text>
      </View>
    </Row>
  );
}
