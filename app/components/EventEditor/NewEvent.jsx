import { useTranslation } from 'react-i18next';
import { useProfileChange } from '../../hooks/account/useProfile';
import { useUser } from '../../hooks/account/useSession';
import { Button, Empty, Screen } from '../common';
import EventForm from './EventForm';

export default function NewEvent() {
  const { t } = useTranslation('editor');
  const change = useProfileChange();
  if (useUser()?.isOrganizer) return <EventForm />;
  return (
    <Screen>
      <Empty icon="calendar-outline" title={t('closed.notOrganizer')}>
        <Button
          small
          label={t('closed.become')}
          busy={change.isPending}
          onPress={() => change.mutate({ isOrganizer: true })}
        />
      </Empty>
    </Screen>
  );
}
