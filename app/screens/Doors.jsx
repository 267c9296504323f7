import { InstallHint, Screen } from '../components/common';
import { DoorList, Greeting, SampleTickets } from '../components/Doors';

export default function Doors() {
  return (
    <Screen scroll={false}>
      <DoorList
        header={
          <>
            <Greeting />
            <InstallHint />
            <SampleTickets />
          </>
        }
      />
    </Screen>
  );
}
