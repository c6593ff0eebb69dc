import type { Event } from '@everyroll/contract/events';

// TODO(autosend): always mounted by Event home; opens the consent sheet until this installation has answered.
export function ConsentGate(_props: { event: Event }) {
  return null;
}
