// TODO(social): open the screen that a tapped notification names.
export function useNotificationRouting() {}
