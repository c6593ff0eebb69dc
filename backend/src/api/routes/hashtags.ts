// TODO(vision): register these routes.
export function registerHashtagRoutes() {}
