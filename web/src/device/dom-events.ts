import type { Unsubscribe } from '@/device/system';

export function subscribeToDomEvents<DomEvent extends Event>(
  target: EventTarget,
  eventNames: string[],
  listener: (event: DomEvent) => void,
): Unsubscribe {
  const controller = new AbortController();
  for (const eventName of eventNames) {
    target.addEventListener(eventName, (event) => listener(event as DomEvent), {
      signal: controller.signal,
    });
  }
  return () => controller.abort();
}
