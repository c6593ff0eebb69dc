// TODO(social): register these routes.
export function registerInboxRoutes() {}
