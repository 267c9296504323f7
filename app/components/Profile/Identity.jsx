import { Text } from 'react-native';
import { useUser } from '../../hooks/account/useSession';
import { HeroCard } from '../common';
import Photo from './Photo';

export default function Identity() {
  const user = useUser();
  return (
    <HeroCard title={user?.displayName} corner={<Photo />}>
      <Text className="text-base text-haze">{user?.email}</Text>
    </HeroCard>
  );
}
