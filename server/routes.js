import { addAccountRoutes } from './features/accounts/routes.js';
import { addChatRoutes } from './features/chat/routes.js';
import { addDoorRoutes } from './features/door/routes.js';
import { addDiscoveryRoutes } from './features/events/discovery/routes.js';
import { addEventRoutes } from './features/events/routes.js';
import { addGuestRoutes } from './features/guests/routes.js';
import { addNotificationRoutes } from './features/notifications/routes.js';
import { addOverviewRoutes } from './features/overview/routes.js';
import { addStaffRoutes } from './features/staff/routes.js';
import { addTicketRoutes } from './features/tickets/routes.js';
import { addUploadRoutes } from './platform/uploads/routes.js';
import { addBroadcastRoutes } from './workflows/broadcasts.js';
import { addCalendarRoutes } from './workflows/calendar.js';
import { addDeletionRoutes } from './workflows/deletion/routes.js';
import { addDoorLogWorkbookRoute } from './workflows/doorLogWorkbook.js';
import { addEventWorkflowRoutes } from './workflows/eventRoutes.js';
import { addUnsubscribeRoutes } from './workflows/unsubscribe.js';

/** Each entry is `(app, services) => void`, and adds one group of routes. */
export const ROUTES = [
  addAccountRoutes,
  addUploadRoutes,
  addEventRoutes,
  addDiscoveryRoutes,
  addStaffRoutes,
  addTicketRoutes,
  addDoorRoutes,
  addOverviewRoutes,
  addDoorLogWorkbookRoute,
  addGuestRoutes,
  addChatRoutes,
  addEventWorkflowRoutes,
  addDeletionRoutes,
  addNotificationRoutes,
  addBroadcastRoutes,
  addCalendarRoutes,
  addUnsubscribeRoutes,
];
