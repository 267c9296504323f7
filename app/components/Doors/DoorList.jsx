import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useMyDoors } from '../../hooks/staff/useMyDoors';
import { useUser } from '../../hooks/account/useSession';
import { Empty, PagedList } from '../common';
import DoorRow from './DoorRow';

/** My invitations and my doors. It fills its parent. */
export default function DoorList() {
  const { t } = useTranslation('account');
  const email = useUser()?.email;
  return (
    <PagedList
      query={useMyDoors()}
      header={<Text className="text-base text-muted">{t('doors.lead')}</Text>}
      empty={
        <Empty
          icon="scan-outline"
          title={t('doors.emptyTitle')}
          hint={t('doors.emptyHint', { email })}
        />
      }
      renderItem={({ item }) => <DoorRow event={item} />}
    />
  );
}
