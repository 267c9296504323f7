import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { endSession } from '../../services/api/account';
import { readToken } from '../../services/device/tokenStore';
import { useConfirm } from '../common/useConfirm';
import { useDoorSignOut } from '../door/useDoorSignOut';
import { useSession } from './useSession';

export function useSignOut() {
  const { t } = useTranslation('account');
  const confirm = useConfirm();
  const { countWaiting, eraseLists } = useDoorSignOut();
  const { end } = useSession();

  const mayLeave = count =>
    count === 0 ||
    confirm({
      title: t('signOut.waiting', { count }),
      body: t('signOut.waitingBody'),
      action: t('signOut.anyway'),
    });

  async function leave() {
    const token = await readToken();
    await end();
    // Offline the server is not told, but the only copy of the token is gone.
    endSession(token).catch(() => {});
  }

  return useMutation({
    meta: { changes: [] },
    async mutationFn() {
      // A broken store is reported, and keeps nobody signed in.
      if (await mayLeave(await countWaiting().catch(() => 0))) {
        await eraseLists().finally(leave);
      }
    },
  });
}
