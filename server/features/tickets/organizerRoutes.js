export function addOrganizerRoutes() {}
