import { useMutation } from '@tanstack/react-query';
import { Image } from 'expo-image';
import { useTranslation } from 'react-i18next';
import { deleteMyData, fetchDeletionEffects } from '../../services/api/account';
import { toastSuccess } from '../../utils/toast';
import { useConfirm } from '../common/useConfirm';
import { useDoorSignOut } from '../door/useDoorSignOut';
import { usePreference } from '../common/usePreference';
import { useSession } from './useSession';

/** Says what "Delete my data" would do, then does it, on this phone too. */
export function useDeletion() {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { countWaiting, prepareErasure } = useDoorSignOut();
  const { end } = useSession();
  const [, setLastDoor] = usePreference('lastDoor');

  function warnings({ count, titles }, waiting) {
    const events = titles.map(title => `• ${title}`);
    if (count > titles.length) events.push('• …');
    return [
      t('deletion.body'),
      count > 0 && [t('deletion.events', { count }), ...events].join('\n'),
      waiting > 0 && t('deletion.waiting', { count: waiting }),
    ].filter(Boolean);
  }

  return useMutation({
    async mutationFn() {
      const { upcomingEvents } = await fetchDeletionEffects();
      const waiting = await countWaiting().catch(() => 0);
      const goesAhead = await confirm({
        title: t('deletion.title'),
        body: warnings(upcomingEvents, waiting).join('\n\n'),
        action: t('deletion.confirm'),
      });
      if (!goesAhead) return;

      // Another call's 401 may end the session before this one is answered.
      const eraseDoors = await prepareErasure();
      await deleteMyData({ cancelEvents: upcomingEvents.count > 0 });
      await end();
      setLastDoor(undefined);
      await Promise.all([eraseDoors(), Image.clearDiskCache()]);
      toastSuccess(t('deletion.done'));
    },
  });
}
