export function addDoorRoutes() {}
