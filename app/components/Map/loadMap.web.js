import { throwUnreached } from '../../services/api/client';

/** A file of its own, so that a door starts without the map's weight. */
export const loadMap = () => import('./ClusteredMap').catch(throwUnreached);
