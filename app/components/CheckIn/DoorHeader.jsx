import { useNavigation } from '@react-navigation/native';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { Text, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { sameProps } from '../../utils/sameProps';
import { Banner, IconButton } from '../common';
import StatusStrip from './StatusStrip';

const TopRow = memo(({ eventId, title, headcount, isOrganizer }) => {
  const { t } = useTranslation('door');
  const navigation = useNavigation();
  return (
    <View className="flex-row items-center p-1">
      <IconButton
        icon="chevron-back"
        color="snow"
        label={t('common:back')}
        onPress={() => navigation.goBack()}
      />
      <View className="flex-1">
        <Text
          role="heading"
          numberOfLines={1}
          className="text-center text-sm font-medium text-haze"
        >
          {title ?? t('common:titles.checkIn')}
        </Text>
        {headcount && (
          <Text className="text-center text-xl font-bold text-snow">
            {headcount}
          </Text>
        )}
      </View>
      {isOrganizer ? (
        <IconButton
          icon="stats-chart"
          color="snow"
          label={t('common:titles.doorOverview')}
          onPress={() => navigation.navigate('DoorOverview', { eventId })}
        />
      ) : (
        <View className="w-12" />
      )}
    </View>
  );
});

function DoorHeader({ door, status, eventId }) {
  const { t } = useTranslation('door');
  const { event, counting, headcount, role, storeFailed } = status;
  const count = t(counting ? 'status.counting' : 'status.headcount', headcount);
  return (
    <View className="bg-night" style={{ paddingTop: useSafeAreaInsets().top }}>
      <View className="w-full max-w-2xl self-center pb-2">
        <TopRow
          eventId={eventId}
          title={event?.title}
          headcount={event && count}
          isOrganizer={role === 'organizer'}
        />
        <StatusStrip door={door} status={status} />
        {storeFailed && (
          <View className="px-3 pt-2">
            <Banner tone="bad" icon="warning" text={t('store.failed')} />
          </View>
        )}
      </View>
    </View>
  );
}

export default memo(DoorHeader, sameProps);
