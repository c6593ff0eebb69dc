// TODO(faces): register these screens as <RootStack.Screen> elements.
export type FaceRoutes = { FaceSettings: undefined };

export const faceScreens = <></>;
