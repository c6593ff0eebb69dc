// TODO(ingest): register these routes.
export function registerUploadRoutes() {}
