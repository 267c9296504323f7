import QrPanel from './QrPanel';
import RecentPanel from './RecentPanel';
import SearchPanel from './SearchPanel';
import StationPanel from './StationPanel';
import WalkUpPanel from './WalkUpPanel';

export { default as Controls } from './Controls';
export { default as DoorHeader } from './DoorHeader';
export { default as Interruption } from './Interruption';
export { default as Invitation } from './Invitation';
export { default as Notice } from './Notice';
export { default as TicketCard } from './TicketCard';
export { default as Viewfinder, Camera } from './Viewfinder';

/** What can take the camera's place, by the name that `openPanel` takes. */
export const PANELS = {
  qr: QrPanel,
  recent: RecentPanel,
  search: SearchPanel,
  stations: StationPanel,
  walkUp: WalkUpPanel,
};
