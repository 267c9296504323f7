import { OwnEvent } from '../components/common';
import { StaffList } from '../components/Staff';

export default function Staff({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={StaffList} />;
}
