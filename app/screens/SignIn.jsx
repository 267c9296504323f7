import * as steps from '../components/SignIn';
import { useSignInStep } from '../hooks/account/useSignInStep';

const STEPS = {
  server: steps.ServerStep,
  address: steps.AddressStep,
  password: steps.PasswordStep,
  reset: steps.ProofStep,
  link: steps.ProofStep,
  code: steps.CodeStep,
  mailLink: steps.MailLinkStep,
};

export default function SignIn({ route }) {
  const [step, go] = useSignInStep(route.params);
  const Step = STEPS[step.name];
  return <Step step={step} go={go} />;
}
