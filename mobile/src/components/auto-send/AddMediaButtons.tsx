import type { Event } from '@everyroll/contract/events';

// TODO(autosend): a row with the camera and add buttons; the Gallery tab floats it over the grid.
export function AddMediaButtons(_props: { event: Event }) {
  return null;
}
