import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Text } from 'react-native';
import { useUser } from '../../hooks/account/useSession';
import { useDuplication } from '../../hooks/events/useMyEvents';
import { nextWeekly, readStart } from '../../utils/eventForm/move';
import { newId } from '../../utils/ids';
import { toastSuccess } from '../../utils/toast';
import { Button, Sheet } from '../common';
import BecomeOrganizer from '../EventEditor/BecomeOrganizer';
import DateTimeField from '../EventEditor/DateTimeField';

export default function DuplicateSheet({ event, onClose }) {
  const { t } = useTranslation('organizer');
  const navigation = useNavigation();
  // Pressing again after a lost answer makes no second copy.
  const [id] = useState(newId);
  const [start, setStart] = useState(() => nextWeekly(event));
  const [error, setError] = useState(null);
  const duplication = useDuplication(event.id);
  const onSuccess = () => {
    onClose();
    toastSuccess(t('copy.done'));
    navigation.push('ManageEvent', { eventId: id });
  };
  const copy = () => {
    const { startAt, problem } = readStart(start, event);
    setError({ problem });
    if (startAt) duplication.mutate({ id, startAt }, { onSuccess });
  };
  // The copy is the user's own event, also when they only manage this one.
  if (!useUser()?.isOrganizer) {
    return (
      <Sheet title={t('hub.Copy.title')} onClose={onClose}>
        <BecomeOrganizer />
      </Sheet>
    );
  }
  return (
    <Sheet title={t('hub.Copy.title')} onClose={onClose}>
      <Text className="text-base text-ink">{t('copy.hint')}</Text>
      <DateTimeField
        label={t('copy.start')}
        value={start}
        error={error?.problem && error}
        onChange={setStart}
      />
      <Button
        label={t('copy.action')}
        busy={duplication.isPending}
        onPress={copy}
      />
    </Sheet>
  );
}
