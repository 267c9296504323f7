export function addEventWorkflowRoutes() {}
