import { useContext, type Context } from 'react';

/** A context's value, where rendering without its provider is a mistake. */
export function useProvided<Value>(
  context: Context<Value | null>,
  providerName: string,
): Value {
  const value = useContext(context);
  if (value === null) {
    throw new Error(`This component must be inside a ${providerName}`);
  }
  return value;
}
