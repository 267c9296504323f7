import { useTranslation } from 'react-i18next';
import { useMyDoors, useOpenDoor } from '../../hooks/useMyDoors';
import { useUser } from '../../hooks/useSession';
import { Empty, PagedList } from '../common';
import DoorRow from './DoorRow';

/** My invitations and my doors, under a `header`. It fills its parent. */
export default function DoorList({ header }) {
  const { t } = useTranslation('account');
  const doors = useMyDoors();
  const openDoor = useOpenDoor();
  const email = useUser()?.email;
  const invited = doors.invitations.map(({ id, event }) => ({
    ...event,
    role: 'invited',
    invitation: id,
  }));
  return (
    <PagedList
      query={{ ...doors, items: [...invited, ...doors.items] }}
      header={header}
      empty={
        <Empty
          icon="scan-outline"
          title={t('doors.emptyTitle')}
          hint={t('doors.emptyHint', { email })}
        />
      }
      renderItem={({ item }) => (
        <DoorRow
          event={item}
          onPress={() =>
            openDoor({ eventId: item.id, invitation: item.invitation })
          }
        />
      )}
    />
  );
}
