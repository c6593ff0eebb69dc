import { useFormatters } from '@/hooks/use-formatters';

/** Formats a YYYY-MM-DD date. Such a date parses as midnight in UTC, whatever the event's zone. */
export function useDateFormatter(): (date: string) => string {
  return useFormatters('UTC').formatDay;
}
