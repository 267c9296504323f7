import { useQuery } from '@tanstack/react-query';
import { Pending, Screen } from '../components/common';
import { throwUnreached } from '../services/api/client';

const made = {};

/** The screen of that name, behind a spinner while its code is fetched. */
export function organizingScreen(name) {
  made[name] ??= function Fetched(props) {
    const code = useQuery({
      queryKey: ['organizingCode'],
      queryFn: () => import('../screens/organizing').catch(throwUnreached),
      staleTime: Infinity,
      structuralSharing: false,
    });
    const Loaded = code.data?.[name];
    if (Loaded) return <Loaded {...props} />;
    return (
      <Screen>
        <Pending query={code} />
      </Screen>
    );
  };
  return made[name];
}
