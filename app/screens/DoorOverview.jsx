import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { may } from '../../rules/roles';
import { Banner, Choices, Pending, Screen } from '../components/common';
import { Flags, Phones, Summary } from '../components/DoorOverview';
import { useDoorOverview } from '../hooks/overview/useDoorOverview';
import { formatTime } from '../utils/dates';
import { errorText } from '../utils/toast';

function Overview({ query }) {
  const { t } = useTranslation('overview');
  const [tab, setTab] = useState('summary');
  const { data: overview, error } = query;
  const mayManage = may(overview.role, 'manage');
  const tabs = ['summary', ...(mayManage ? ['flags'] : []), 'phones'];

  return (
    <>
      <View className="gap-3 px-3 pb-1 pt-3">
        <Choices
          label={t('tabs.label')}
          options={tabs.map(value => ({ value, label: t(`tabs.${value}`) }))}
          value={tab}
          onChange={setTab}
        />
        {error && (
          <Banner
            icon="cloud-offline"
            text={t('stale', {
              time: formatTime(overview.serverTime, overview.event.timezone),
              cause: errorText(error),
            })}
          />
        )}
      </View>
      {tab === 'flags' ? (
        <Flags overview={overview} />
      ) : (
        <ScrollView
          key={tab}
          tabIndex={0}
          contentContainerClassName="grow gap-4 p-3"
        >
          {tab === 'phones' ? (
            <Phones overview={overview} />
          ) : (
            <Summary
              overview={overview}
              mayManage={mayManage}
              onShow={setTab}
            />
          )}
        </ScrollView>
      )}
    </>
  );
}

export default function DoorOverview({ route }) {
  const query = useDoorOverview(route.params.eventId);
  return (
    <Screen scroll={false} wide>
      {query.data ? <Overview query={query} /> : <Pending query={query} />}
    </Screen>
  );
}
