import path from 'node:path';

// This module is one level below the package root both as a source (src/) and when built (dist/).
const BACKEND_DIRECTORY = path.dirname(import.meta.dirname);

/** Resolves a path relative to `backend/`. */
export function resolveBackendPath(...segments: string[]): string {
  return path.join(BACKEND_DIRECTORY, ...segments);
}

/** Resolves the entry point `src/subprocesses/<name>.ts`, or its built counterpart. */
export function resolveSubprocessPath(name: string): string {
  return path.join(import.meta.dirname, 'subprocesses', name + path.extname(import.meta.filename));
}

/** Resolves a file beside the running entry point: in `dist/` when built, else in `src/`. */
export function resolveEntrySiblingPath(fileName: string): string {
  return path.join(import.meta.dirname, fileName);
}
