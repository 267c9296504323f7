import { useMutation } from '@tanstack/react-query';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import {
  codeRequestSchema,
  isLinkSecret,
  isWholeCode,
  passwordResetSchema,
  passwordSignInSchema,
  readSignInCode,
  signInSchema,
} from '../../../rules/accounts';
import { DEMO_ORGANIZER_EMAIL } from '../../../rules/demo';
import { object, text } from '../../../rules/fields';
import {
  requestCode,
  verifyAddress,
  verifyToken,
} from '../../services/api/account';
import { askProvider } from '../../services/device/providers';
import { findServer, pointApiAt } from '../../services/api/server';
import { failure } from '../../utils/failure';
import { toastSuccess } from '../../utils/toast';
import { useLanguage } from './useLanguage';
import { useServerUrl } from '../common/useServer';
import { useSession } from './useSession';
import { useStepForm } from '../common/useStepForm';

const serverSchema = object({ address: text(2000).required() });

function useSignInCalls() {
  const [locale] = useLanguage();
  const { begin } = useSession();
  return {
    request: email => requestCode({ email, locale }),
    verify: async typed => begin(await verifyAddress({ ...typed, locale })),
    /** Gives an `unprovenEmail` instead of signing in while a code is needed. */
    async present({ name, ...proof }, typed) {
      const answer = await verifyToken(name, { ...proof, ...typed, locale });
      if (answer.token) await begin(answer);
      return answer;
    },
  };
}

/** `onSent` gets `{ email, mailed }`. */
export function useAddressForm(initialEmail, onSent) {
  const { request } = useSignInCalls();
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

export function useCodeForm({ email, purpose, link }) {
  const { t } = useTranslation('account');
  const { request, verify, present } = useSignInCalls();
  const form = useStepForm({
    schema: purpose === 'reset' ? passwordResetSchema : signInSchema,
    initialValues: { email, code: '', newPassword: '' },
    submit: typed => (link ? present(link, typed) : verify(typed)),
  });
  const code = readSignInCode(form.values.code);
  const isComplete =
    purpose !== 'reset' && (isWholeCode(code) || isLinkSecret(code));
  const { submitForm } = form;
  useEffect(() => {
    if (isComplete) submitForm();
  }, [code, isComplete, submitForm]);
  const resend = useMutation({
    meta: { changes: [] },
    mutationFn: () => request(email),
    onSuccess() {
      form.resetForm({ values: { ...form.values, code: '' } });
      toastSuccess(t('code.resent'));
    },
  });
  return { form, resend };
}

export function useMailLinkForm({ email, secret }) {
  const { verify } = useSignInCalls();
  return useStepForm({
    schema: object(),
    initialValues: {},
    submit: () =>
      verify({ email, code: secret }).catch(error => {
        throw error.status === 400 ? failure('wrong_link') : error;
      }),
  });
}

export function usePasswordForm(email) {
  return useStepForm({
    schema: passwordSignInSchema,
    initialValues: { email, password: '' },
    submit: useSignInCalls().verify,
  });
}

/** `onUnproven` gets `{ email, link }` if an address must be proven first. */
export function useProviderSignIn(provider, onUnproven) {
  const [serverUrl] = useServerUrl();
  const { present } = useSignInCalls();
  return useMutation({
    meta: { changes: [] },
    async mutationFn() {
      const proof = await askProvider(provider, serverUrl);
      if (!proof) return;
      const link = { name: provider.name, ...proof };
      const { token, unprovenEmail } = await present(link);
      if (!token) onUnproven({ email: unprovenEmail, link });
    },
  });
}

export function useDemoSignIn() {
  const { verify } = useSignInCalls();
  return useMutation({
    meta: { changes: [] },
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
      if (!origin) throw failure('no_server');
      pointApiAt(origin);
      choose(origin);
      onDone();
    },
  });
}
