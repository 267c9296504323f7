export function addEventRoutes() {}
