import { useCallback, useState } from 'react';
import type { z } from 'zod/v3';

import { readStoredValue, writeStoredValue } from './accountStorage';

/**
 * Like `useState`, but kept for the signed-in account across app restarts.
 * `name` is read once, so key the component by whatever `name` depends on.
 */
export function useStoredState<Value>(
  name: string,
  schema: z.ZodType<Value>,
  initialValue: Value,
): [Value, (value: Value) => void] {
  const [value, setValue] = useState(() => {
    const stored = schema.safeParse(readStoredValue(name));
    return stored.success ? stored.data : initialValue;
  });
  const storeValue = useCallback(
    (nextValue: Value) => {
      setValue(nextValue);
      void writeStoredValue(name, nextValue);
    },
    [name],
  );
  return [value, storeValue];
}
