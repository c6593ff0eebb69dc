// TODO(autosend): register these routes.
export function registerPendingUploadRoutes() {}
