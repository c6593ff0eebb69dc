import type { GalleryFilters } from '@everyroll/contract/gallery';
import { createStore } from 'zustand/vanilla';

export type FilterName = keyof GalleryFilters;

/** An event's active filters, with the text that the chip of each one shows. */
export interface ActiveFilters {
  values: GalleryFilters;
  labels: Partial<Record<FilterName, string>>;
}

export const NO_FILTERS: ActiveFilters = { values: {}, labels: {} };

/** Keyed by event id. */
export const galleryFilterStore = createStore<Record<string, ActiveFilters>>(() => ({}));

/** Sets one filter and keeps the others. An undefined `value` removes the filter. */
export function setGalleryFilter<Name extends FilterName>(
  eventId: string,
  name: Name,
  value: GalleryFilters[Name],
  label?: string,
) {
  const { values, labels } = galleryFilterStore.getState()[eventId] ?? NO_FILTERS;
  if (values[name] === value && labels[name] === label) return;
  galleryFilterStore.setState({
    [eventId]: { values: { ...values, [name]: value }, labels: { ...labels, [name]: label } },
  });
}

export function clearGalleryFilters(eventId: string) {
  galleryFilterStore.setState({ [eventId]: NO_FILTERS });
}

/** Replaces all of an event's filters with one. */
export const replaceGalleryFilters: typeof setGalleryFilter = (eventId, name, value, label) => {
  clearGalleryFilters(eventId);
  setGalleryFilter(eventId, name, value, label);
};

export function hasFilters(filters: GalleryFilters): boolean {
  return Object.values(filters).some((value) => value !== undefined);
}
