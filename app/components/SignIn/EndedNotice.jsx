import { useTranslation } from 'react-i18next';
import { useEndedSession } from '../../hooks/account/useEndedSession';
import { Banner } from '../common';

/** Says why the last session ended, and what is waiting for its user. */
export default function EndedNotice() {
  const { t } = useTranslation('account');
  const ended = useEndedSession();
  if (!ended) return null;
  const { reason, email, waiting } = ended;
  if (reason === 'erased')
    return (
      <Banner tone="good" icon="checkmark-circle" text={t('ended.erased')} />
    );
  const sentences = [
    t([`ended.${reason}`, 'ended.expired']),
    waiting > 0 &&
      t(email ? 'ended.waiting' : 'ended.stranded', { count: waiting, email }),
  ];
  return <Banner text={sentences.filter(Boolean).join(' ')} />;
}
