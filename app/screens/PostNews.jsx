import { OwnEvent } from '../components/common';
import { NewsForm } from '../components/PostNews';

export default function PostNews({ route }) {
  return <OwnEvent eventId={route.params.eventId} page={NewsForm} />;
}
