import { Screen } from '../components/common';
import { DoorList, Greeting, SampleTickets } from '../components/Doors';

export default function Doors() {
  return (
    <Screen scroll={false}>
      <DoorList
        header={
          <>
            <Greeting />
            <SampleTickets />
          </>
        }
      />
    </Screen>
  );
}
