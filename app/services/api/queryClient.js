import { MutationCache, QueryClient } from '@tanstack/react-query';
import { toastError } from '../../utils/toast';

// A failed call shows a retry prompt at once; it is never paused.
const atOnce = { networkMode: 'always', retry: false };

const RECOVERY_MS = 5000;
const UNREACHED = ['no_network', 'timeout'];

// A screen that says "No connection" asks again until the network is back.
const refetchInterval = ({ state }) =>
  UNREACHED.includes(state.error?.word) && RECOVERY_MS;

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { ...atOnce, refetchInterval },
    mutations: atOnce,
  },
  mutationCache: new MutationCache({
    onError(error, variables, context, mutation) {
      if (!mutation.options.onError) toastError(error);
    },
    // A mutation names the queries that it changes, as `meta.changes`.
    onSuccess(data, variables, context, { meta }) {
      for (const queryKey of meta.changes) {
        queryClient.invalidateQueries({ queryKey });
      }
    },
  }),
});

/** After news: an answer that is already on its way may be older than it. */
export async function refetchAfresh(queryKey) {
  await queryClient.cancelQueries({ queryKey });
  await queryClient.invalidateQueries({ queryKey });
}

/** Without news: an answer that is already on its way will do. */
export function refetchUnlessFetching(queryKey) {
  queryClient.invalidateQueries({ queryKey }, { cancelRefetch: false });
}
