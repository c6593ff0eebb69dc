// TODO(events): register these routes.
export function registerSubEventRoutes() {}
