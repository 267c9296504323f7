import { useTranslation } from 'react-i18next';
import { useDoorInvitation } from '../../hooks/staff/useDoorInvitation';
import { useUser } from '../../hooks/account/useSession';
import { errorText } from '../../utils/toast';
import { Button } from '../common';
import Notice from './Notice';

const NOT_THEIRS = [400, 403, 404];

export default function Invitation({ invitationId }) {
  const { t } = useTranslation('door');
  const email = useUser()?.email;
  const { error, accept, skip } = useDoorInvitation(invitationId);
  if (!error) return <Notice />;

  const isNotTheirs = NOT_THEIRS.includes(error.status);
  return (
    <Notice
      icon="mail-unread-outline"
      title={t('invitation.failed')}
      hint={
        isNotTheirs ? t('invitation.notYours', { email }) : errorText(error)
      }
    >
      {!isNotTheirs && <Button label={t('common:retry')} onPress={accept} />}
      {/* The link may be a bookmark of a door that is already on this phone. */}
      <Button small look="plain" label={t('invitation.skip')} onPress={skip} />
    </Notice>
  );
}
