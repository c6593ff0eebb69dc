import { useEffect, useEffectEvent, useState } from 'react';

const POLL_INTERVAL_MS = 250;

/** Follows a value that has no change event, such as the time. */
export function usePolledValue<Value>(getValue: () => Value): Value {
  const [value, setValue] = useState(getValue);
  const updateValue = useEffectEvent(() => setValue(getValue()));
  useEffect(() => {
    const timer = setInterval(() => updateValue(), POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, []);
  return value;
}
