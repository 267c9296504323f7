import { useTranslation } from 'react-i18next';
import { useNotifications } from '../hooks/notifications/useNotifications';
import {
  Button,
  Empty,
  PagedList,
  Screen,
  Section,
} from '../components/common';
import { Message, NotificationRow, Request } from '../components/Notifications';

const renderRow = ({ item }) => <NotificationRow notification={item} />;

export default function Notifications() {
  const { t } = useTranslation('notifications');
  const { query, requests, message, closeMessage, readAll } =
    useNotifications();
  const hasRequests = requests.length > 0;
  const header = (
    <>
      {hasRequests && (
        <Section icon="hourglass-outline" title={t('waiting')}>
          {requests.map(request => (
            <Request key={request.targetId} request={request} />
          ))}
        </Section>
      )}
      {readAll && (
        <Button
          small
          look="plain"
          icon="checkmark-done"
          className="self-end"
          label={t('readAll')}
          busy={readAll.isPending}
          onPress={readAll.mutate}
        />
      )}
    </>
  );
  const empty = (
    <Empty
      icon="notifications-outline"
      title={t('empty.title')}
      hint={t('empty.hint')}
    />
  );
  return (
    <Screen scroll={false}>
      <PagedList
        query={query}
        header={header}
        empty={hasRequests ? null : empty}
        renderItem={renderRow}
      />
      {message && <Message notification={message} onClose={closeMessage} />}
    </Screen>
  );
}
