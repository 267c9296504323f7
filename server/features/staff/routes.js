export function addStaffRoutes() {}
