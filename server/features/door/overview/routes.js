/* eslint-disable import/no-restricted-paths */
import { createEventIndex } from '../../eventIndex/eventIndex.js';
import * as overview from '../../overview/routes.js';

/** Until its callers import it from features/overview/. */
export function addOverviewRoutes(app, services) {
  services.eventIndex ??= createEventIndex(services);
  overview.addOverviewRoutes(app, services);
}
