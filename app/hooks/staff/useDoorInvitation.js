import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useCallback, useEffect } from 'react';
import { acceptInvitation } from '../../services/api/myDoors';
import { MY_DOORS } from './useMyDoors';

/** Accepts the staff invitation in the door's link, then drops it from there. */
export function useDoorInvitation(invitationId) {
  const navigation = useNavigation();
  const skip = useCallback(
    () => navigation.setParams({ invitation: undefined }),
    [navigation],
  );
  const { mutate: accept, error } = useMutation({
    mutationFn: () => acceptInvitation(invitationId),
    meta: { changes: [MY_DOORS] },
    onSuccess: ({ stationId }) =>
      navigation.setParams({
        invitation: undefined,
        stationId: stationId ?? undefined,
      }),
    // The screen shows the error; this keeps it out of a toast as well.
    onError() {},
  });
  useEffect(() => accept(), [accept, invitationId]);
  return { error, accept, skip };
}
