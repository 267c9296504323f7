import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, useWindowDimensions } from 'react-native';
import {
  Button,
  Empty,
  OwnEvent,
  PagedList,
  Screen,
} from '../components/common';
import { InviteSheet, JoinQr, Member, MemberSheet } from '../components/Staff';
import { WIDE_FROM } from '../constants/theme';
import { useStaff } from '../hooks/staff/useStaff';

const Gap = () => <View className="h-1" />;

function StaffPage({ event }) {
  const { t } = useTranslation('staff');
  const staff = useStaff(event.id);
  const [isInviting, setInviting] = useState(false);
  const [openId, setOpenId] = useState(null);
  const isWide = useWindowDimensions().width >= WIDE_FROM;
  const opened = staff.items.find(role => role.id === openId);
  const isOpen = event.status !== 'cancelled';
  const ways = isOpen && (
    <>
      <JoinQr event={event} />
      <Button
        small
        look="outlined"
        icon="mail-outline"
        label={t('inviteByMail')}
        onPress={() => setInviting(true)}
      />
    </>
  );
  return (
    <Screen scroll={false} wide>
      <View className="flex-1 flex-row">
        {isWide && ways && <View className="w-96 gap-3 p-3">{ways}</View>}
        <View className="flex-1">
          <PagedList
            query={staff}
            header={!isWide && ways}
            ItemSeparatorComponent={Gap}
            empty={
              <Empty
                icon="id-card-outline"
                title={t('none')}
                hint={t(isOpen ? 'noneHint' : 'tickets:errors.event_cancelled')}
              />
            }
            renderItem={({ item }) => (
              <Member
                key={item.id}
                event={event}
                role={item}
                onOpen={() => setOpenId(item.id)}
              />
            )}
          />
        </View>
      </View>
      {isInviting && (
        <InviteSheet event={event} onClose={() => setInviting(false)} />
      )}
      {opened && (
        <MemberSheet
          event={event}
          role={opened}
          onClose={() => setOpenId(null)}
        />
      )}
    </Screen>
  );
}

export default function Staff({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={StaffPage} />;
}
