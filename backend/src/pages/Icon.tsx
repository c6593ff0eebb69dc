/** @jsxImportSource preact */

/** A decorative icon. `path` is one of the constants of `@mdi/js`. */
export function Icon({ path }: { path: string }) {
  return (
    <svg class="icon" viewBox="0 0 24 24" aria-hidden="true">
      <path d={path} />
    </svg>
  );
}
