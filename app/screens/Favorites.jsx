import { useTranslation } from 'react-i18next';
import { Empty, EventList, Screen } from '../components/common';
import { useFavorites } from '../hooks/events/useFavorites';

export default function Favorites() {
  const { t } = useTranslation('discover');
  return (
    <Screen scroll={false}>
      <EventList
        query={useFavorites()}
        empty={
          <Empty
            icon="heart-outline"
            title={t('favorites.emptyTitle')}
            hint={t('favorites.emptyHint')}
          />
        }
      />
    </Screen>
  );
}
