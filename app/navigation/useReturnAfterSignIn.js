import { useEffect } from 'react';
import { usePreference } from '../hooks/common/usePreference';

// Long enough to fetch the code from one's mail, which may reload the page.
const REMEMBER_MS = 60 * 60_000;

/**
 * A visitor who asks for a screen that needs an account goes to Sign-in, and
 * from there to that screen. Gives the container's `onUnhandledAction`.
 */
export function useReturnAfterSignIn(navigation, audience) {
  const [wanted, setWanted] = usePreference('afterSignIn');
  useEffect(() => {
    if (!wanted || audience !== 'member' || !navigation.isReady()) return;
    setWanted(undefined);
    if (Date.now() - wanted.at > REMEMBER_MS) return;
    navigation.resetRoot({ routes: [{ name: 'Tabs' }, ...wanted.routes] });
  }, [audience, navigation, setWanted, wanted]);

  return ({ type, payload }) => {
    if (audience !== 'visitor' || type !== 'NAVIGATE') return;
    const routes = [...navigation.getRootState().routes, payload]
      .filter(({ name }) => !['SignIn', 'Tabs'].includes(name))
      .map(({ name, params }) => ({ name, params }));
    setWanted({ routes, at: Date.now() });
    navigation.navigate('SignIn');
  };
}
