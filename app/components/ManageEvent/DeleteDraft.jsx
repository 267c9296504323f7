import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { useConfirm } from '../../hooks/common/useConfirm';
import { useDraftDeletion } from '../../hooks/events/useMyEvents';
import { toastSuccess } from '../../utils/toast';
import { Button } from '../common';

/** Asks, deletes the draft, and goes to My events. */
export default function DeleteDraft({ event, onDeleted }) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  const confirm = useConfirm();
  const deletion = useDraftDeletion(event.id);
  const onSuccess = () => {
    toastSuccess(t('delete.done'));
    onDeleted?.();
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'MyEvents' }] });
  };
  const ask = async () => {
    const question = {
      title: t('delete.question', { title: event.title }),
      body: t('delete.body'),
      action: t('delete.action'),
    };
    if (await confirm(question)) deletion.mutate(undefined, { onSuccess });
  };
  return (
    <Button
      small
      look="danger"
      label={t('delete.button')}
      busy={deletion.isPending}
      onPress={ask}
    />
  );
}
