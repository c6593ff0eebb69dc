// TODO(recaps): register these routes.
export function registerRecapRoutes() {}
