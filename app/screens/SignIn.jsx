import { useState } from 'react';
import { AddressStep, CodeStep, ServerStep } from '../components/SignIn';
import { useServerUrl } from '../hooks/useServer';

export default function SignIn() {
  const [serverUrl] = useServerUrl();
  const [step, setStep] = useState(serverUrl ? 'address' : 'server');
  const [sent, setSent] = useState({ email: '' });
  const toAddress = () => setStep('address');

  if (step === 'server') return <ServerStep onDone={toAddress} />;
  if (step === 'code') return <CodeStep sent={sent} onBack={toAddress} />;
  return (
    <AddressStep
      email={sent.email}
      onSent={answer => {
        setSent(answer);
        setStep('code');
      }}
      onChangeServer={() => setStep('server')}
    />
  );
}
