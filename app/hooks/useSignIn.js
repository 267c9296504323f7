import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import { codeRequestSchema, signInSchema } from '../../rules/accounts';
import { DEMO_ORGANIZER_EMAIL } from '../../rules/demo';
import { object, text } from '../../rules/fields';
import { requestCode, verifyCode } from '../services/account';
import { findServer, pointApiAt } from '../services/server';
import { toastSuccess } from '../utils/toast';
import { useLanguage } from './useLanguage';
import { useServerUrl } from './useServer';
import { useSession } from './useSession';
import { useStepForm } from './useStepForm';

const serverSchema = object({ address: text(2000).required() });

function useCodeCalls() {
  const [locale] = useLanguage();
  const { begin } = useSession();
  return {
    request: email => requestCode({ email, locale }),
    verify: async typed => begin(await verifyCode({ ...typed, locale })),
  };
}

/** `onSent` gets `{ email, mailed }`. */
export function useAddressForm(initialEmail, onSent) {
  const { request } = useCodeCalls();
  return useStepForm({
    schema: codeRequestSchema,
    initialValues: { email: initialEmail },
    async submit({ email }) {
      try {
        onSent({ email, ...(await request(email)) });
      } catch (refusal) {
        // The last code still works, whoever asked for too many.
        if (refusal.word !== 'too_many_codes') throw refusal;
        onSent({ email, mailed: true, refusal });
      }
    },
  });
}

export function useCodeForm(email) {
  const { t } = useTranslation('account');
  const { request, verify } = useCodeCalls();
  const form = useStepForm({
    schema: signInSchema,
    initialValues: { email, code: '' },
    submit: verify,
  });
  const resend = useMutation({
    mutationFn: () => request(email),
    onSuccess() {
      form.resetForm();
      toastSuccess(t('code.resent'));
    },
  });
  return { form, resend };
}

export function useDemoSignIn() {
  const { verify } = useCodeCalls();
  return useMutation({
    mutationFn: () => verify({ email: DEMO_ORGANIZER_EMAIL, code: 'demo' }),
  });
}

export function useServerForm(onDone) {
  const [serverUrl, choose] = useServerUrl();
  return useStepForm({
    schema: serverSchema,
    initialValues: { address: serverUrl },
    async submit({ address }) {
      const origin = await findServer(address);
      if (!origin) throw Object.assign(new Error(), { word: 'no_server' });
      pointApiAt(origin);
      choose(origin);
      onDone();
    },
  });
}
