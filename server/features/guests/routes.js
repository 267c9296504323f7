export function addGuestRoutes() {}
