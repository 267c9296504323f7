import { Screen } from '../components/common';

export default function SignIn() {
  return <Screen />;
}
