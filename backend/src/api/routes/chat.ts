// TODO(social): register these routes.
export function registerChatRoutes() {}
