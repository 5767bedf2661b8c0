import isEqual from 'fast-deep-equal';
import { useRef, useState } from 'react';

/** `useState` for a value that every camera frame rebuilds: setting an equal value renders nothing. */
export function useDeepEqualState<T>(initialValue: T): [T, (value: T) => void] {
  const [value, setValue] = useState(initialValue);
  const latestValueRef = useRef(initialValue);

  function setChangedValue(newValue: T): void {
    if (isEqual(newValue, latestValueRef.current)) return;
    latestValueRef.current = newValue;
    setValue(newValue);
  }

  return [value, setChangedValue];
}
