// TODO(ingest): register these routes.
export function registerResumableUploadRoutes() {}
