import { useTranslation } from 'react-i18next';
import { useProfileChange } from '../../hooks/account/useProfile';
import { useUser } from '../../hooks/account/useSession';
import { Section, Toggle } from '../common';

export default function Organizing() {
  const { t } = useTranslation('account');
  const user = useUser();
  const change = useProfileChange();
  const shown = change.isPending ? change.variables : user;
  return (
    <Section icon="megaphone-outline" title={t('profile.organizing')}>
      <Toggle
        label={t('profile.organizer')}
        hint={t('profile.organizerHint')}
        value={Boolean(shown?.isOrganizer)}
        disabled={change.isPending}
        onChange={isOrganizer => change.mutate({ isOrganizer })}
      />
    </Section>
  );
}
