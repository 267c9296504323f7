import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { formatTime } from '../../utils/dates';
import { errorText } from '../../utils/toast';
import { Banner, Choices } from '../common';
import Flags from './Flags';
import Phones from './Phones';
import Summary from './Summary';

export default function Overview({ query }) {
  const { t } = useTranslation('overview');
  const [tab, setTab] = useState('summary');
  const { data: overview, error } = query;
  const isOrganizer = overview.role === 'organizer';
  const tabs = ['summary', ...(isOrganizer ? ['flags'] : []), 'phones'];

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
              isOrganizer={isOrganizer}
              onShow={setTab}
            />
          )}
        </ScrollView>
      )}
    </>
  );
}
