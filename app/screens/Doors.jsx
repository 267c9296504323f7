import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { isVolunteer } from '../../rules/staff';
import { Button, Empty, PagedList, Screen } from '../components/common';
import { DoorRow, JoinRequest } from '../components/Doors';
import { Deletion } from '../components/Profile';
import { useUser } from '../hooks/account/useSession';
import { useSignOut } from '../hooks/account/useSignOut';
import { useMyDoors } from '../hooks/staff/useMyDoors';
import { useOpenWhenAccepted } from '../hooks/staff/useOpenWhenAccepted';

export default function Doors() {
  const { t } = useTranslation('staff');
  const user = useUser();
  const doors = useMyDoors();
  const signOut = useSignOut();
  useOpenWhenAccepted(doors);
  if (!user) return null;

  const { requests } = doors;
  return (
    <Screen
      scroll={false}
      footer={
        // This is a volunteer's home: they have no Profile.
        isVolunteer(user) && (
          <>
            <Button
              small
              look="plain"
              label={t('doors.signOut', { name: user.displayName })}
              onPress={signOut.mutate}
            />
            <Deletion />
          </>
        )
      }
    >
      <PagedList
        query={doors}
        header={
          requests.length > 0 ? (
            requests.map(request => (
              <JoinRequest key={request.id} request={request} />
            ))
          ) : (
            <Text className="text-base text-muted">{t('doors.lead')}</Text>
          )
        }
        empty={
          requests.length > 0 ? null : (
            <Empty
              icon="scan-outline"
              title={t('doors.emptyTitle')}
              hint={t(
                isVolunteer(user) ? 'doors.scanAgain' : 'doors.emptyHint',
                { email: user.email },
              )}
            />
          )
        }
        renderItem={({ item }) => <DoorRow event={item} />}
      />
    </Screen>
  );
}
