import { useState } from 'react';
import * as steps from '../components/SignIn';
import { useServerUrl } from '../hooks/common/useServer';

const STEPS = {
  server: steps.ServerStep,
  address: steps.AddressStep,
  password: steps.PasswordStep,
  reset: steps.ProofStep,
  link: steps.ProofStep,
  code: steps.CodeStep,
};

/** Each step leads on with `go(name, details)`; the address goes along. */
export default function SignIn() {
  const [serverUrl] = useServerUrl();
  const [step, setStep] = useState({
    name: serverUrl ? 'address' : 'server',
    email: '',
  });
  const Step = STEPS[step.name];
  const go = (name, details) =>
    setStep({ email: step.email, ...details, name });
  return <Step step={step} go={go} />;
}
