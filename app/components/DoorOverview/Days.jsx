import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { formatDay } from '../../utils/dates';
import { Button, Section, Share } from '../common';

export default function Days({ days, eventId, mayManage }) {
  const { t } = useTranslation('overview');
  const navigation = useNavigation();
  return (
    <Section icon="calendar-outline" title={t('days.title')}>
      {days.map(({ date, expected, arrived, noShows }) => {
        const day = formatDay(`${date}T12:00:00Z`, 'UTC');
        const missing = t('days.noShows', { count: noShows });
        return (
          <View key={date}>
            <Share
              name={day}
              text={t('days.count', { arrived, expected })}
              part={arrived}
              whole={expected}
            />
            {mayManage && noShows > 0 && (
              <Button
                small
                look="plain"
                className="-mb-2 -ml-4 self-start"
                label={missing}
                aria-label={`${missing}: ${day}`}
                onPress={() =>
                  navigation.navigate('Attendees', {
                    eventId,
                    filters: { presence: 'not_entered', day: date },
                  })
                }
              />
            )}
          </View>
        );
      })}
    </Section>
  );
}
