// TODO(pages): register these routes.
export function registerPublicAlbumRoutes() {}
