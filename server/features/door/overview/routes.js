export function addOverviewRoutes() {}
