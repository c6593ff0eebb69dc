// TODO(pages): register these routes.
export function registerPageRoutes() {}
