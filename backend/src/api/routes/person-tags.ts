// TODO(gallery): register these routes.
export function registerPersonTagRoutes() {}
