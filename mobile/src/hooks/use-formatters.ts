import { createFormatters } from '@/i18n/formatters';

import { useDevice } from './use-runtime';

// Shared by all components, because list rows would otherwise each build their own.
const formattersByKey = new Map<string, ReturnType<typeof createFormatters>>();

/** Pass an event's `timeZone` for its times; the default is the device's zone. */
export function useFormatters(timeZone?: string) {
  const { locale } = useDevice();
  const key = JSON.stringify([locale, timeZone]);
  const formatters =
    formattersByKey.get(key) ?? createFormatters(locale, timeZone ?? locale.timeZone);
  formattersByKey.set(key, formatters);
  return formatters;
}
