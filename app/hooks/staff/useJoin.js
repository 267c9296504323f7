import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { nameSchema } from '../../../rules/accounts';
import { askToJoin, fetchJoinTarget } from '../../services/api/staff';
import { secretFor } from '../../services/device/volunteerSecrets';
import { useSession, useUser } from '../account/useSession';
import { useServerUrl } from '../common/useServer';
import { useStepForm } from '../common/useStepForm';

export const useJoinTarget = code =>
  useQuery({ queryKey: ['join', code], queryFn: () => fetchJoinTarget(code) });

export function useJoinForm(code, eventId) {
  const navigation = useNavigation();
  const user = useUser();
  const { begin } = useSession();
  const [server] = useServerUrl();

  async function joinAsMyself(name) {
    const { staffRole } = await askToJoin({ code, name }).catch(error => {
      if (error.word !== 'own_event') throw error;
      return { staffRole: { status: 'active' } };
    });
    const { status, stationId } = staffRole;
    if (status === 'active')
      navigation.replace('CheckIn', { eventId, stationId });
    else navigation.replace('Doors');
  }

  return useStepForm({
    schema: nameSchema,
    initialValues: { displayName: user?.displayName ?? '' },
    async submit({ displayName: name }) {
      if (user) return joinAsMyself(name);
      const secret = await secretFor(server, name);
      return begin(await askToJoin({ code, name, secret }));
    },
  });
}
