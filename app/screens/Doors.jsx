import { Screen } from '../components/common';
import { DoorList } from '../components/Doors';

export default function Doors() {
  return (
    <Screen scroll={false}>
      <DoorList />
    </Screen>
  );
}
