import { useMutation } from '@tanstack/react-query';
import { endSession } from '../services/account';
import { readToken } from '../services/tokenStore';
import { useSession } from './useSession';

export function useSignOut() {
  const { end } = useSession();
  return useMutation({
    async mutationFn() {
      const token = await readToken();
      await end();
      // Offline the server is not told, but the only copy of the token is gone.
      endSession(token).catch(() => {});
    },
  });
}
