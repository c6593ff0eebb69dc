/** Below `dev/public`, which Expo serves at the app's root. */
export const FACE_ASSET_PATH = '/dist/faces';
export const LITERT_RUNTIME_NAME = 'litert_wasm_compat_internal';
