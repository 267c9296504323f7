import { useTranslation } from 'react-i18next';
import { useProfileChange } from '../../hooks/account/useProfile';
import { Button, Empty } from '../common';

/** Stands in for a form that makes an event, until the user may make one. */
export default function BecomeOrganizer() {
  const { t } = useTranslation('editor');
  const change = useProfileChange();
  return (
    <Empty icon="calendar-outline" title={t('closed.notOrganizer')}>
      <Button
        small
        label={t('closed.become')}
        busy={change.isPending}
        onPress={() => change.mutate({ isOrganizer: true })}
      />
    </Empty>
  );
}
