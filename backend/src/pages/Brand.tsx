/** @jsxImportSource preact */
import { BRAND_MARK } from '@everyroll/contract/brand';

export function BrandMark() {
  return (
    <svg xmlns="http://www.w3.org/2000/svg" viewBox="0 0 100 100" aria-hidden="true">
      <rect width="100" height="100" rx={BRAND_MARK.tileRadius} fill={BRAND_MARK.tileColor} />
      <path
        d={BRAND_MARK.path}
        fill="none"
        stroke={BRAND_MARK.strokeColor}
        stroke-width={BRAND_MARK.strokeWidth}
        stroke-linecap="round"
        stroke-linejoin="round"
      />
    </svg>
  );
}

export function Wordmark() {
  return (
    <p class="wordmark">
      <BrandMark />
      Everyroll
    </p>
  );
}
