import { useEffect, useState } from 'react';
import { useDispatch, useSelector } from 'react-redux';
import { LINK_MINUTES } from '../../../rules/accounts';
import {
  codeAwaited,
  selectEnded,
  selectSentCode,
} from '../../redux/sessionSlice';
import { useServerUrl } from '../common/useServer';

const isRecent = ({ sentAt }) => Date.now() - sentAt < LINK_MINUTES * 60_000;

/**
 * The step of signing in, and `go(name, details)`, which takes the address
 * along. The code's step outlives a reload: people leave to read their mail.
 */
export function useSignInStep({ email, secret } = {}) {
  const dispatch = useDispatch();
  const [serverUrl] = useServerUrl();
  const sentCode = useSelector(selectSentCode);
  const ended = useSelector(selectEnded);
  const [step, setStep] = useState(() => {
    if (!serverUrl) return { name: 'server', email: '' };
    if (sentCode && isRecent(sentCode)) return { ...sentCode, name: 'code' };
    const lastAddress = ended?.reason !== 'erased' && ended?.email;
    return { name: 'address', email: lastAddress || '' };
  });
  useEffect(() => {
    if (email && secret) setStep({ name: 'mailLink', email, secret });
  }, [email, secret]);

  function go(name, details) {
    const next = { email: step.email, ...details, name };
    setStep(next);
    // A provider's token is not stored, so after a reload the code alone signs in.
    const purpose = next.link ? undefined : next.purpose;
    const awaited = { email: next.email, mailed: next.mailed, purpose };
    dispatch(
      codeAwaited(name === 'code' ? { ...awaited, sentAt: Date.now() } : null),
    );
  }
  return [step, go];
}
