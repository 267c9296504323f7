import { useTranslation } from 'react-i18next';
import { Button, Empty } from '../common';

export default function Nobody({ event, list }) {
  const { t } = useTranslation('guests');
  const state = list.isNarrowed ? 'noMatch' : 'none';
  const isDraft = event.status === 'draft';
  return (
    <Empty
      icon="people-outline"
      title={t(`attendees.${state}`)}
      hint={t(isDraft ? 'errors.list_of_draft' : `attendees.${state}Hint`)}
    >
      {list.isNarrowed && (
        <Button small label={t('attendees.showAll')} onPress={list.showAll} />
      )}
    </Empty>
  );
}
