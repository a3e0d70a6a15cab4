import { useContext, type Context } from "react";

/** Reads a context whose default value is `null`, and throws if its provider is missing. */
export function useRequiredContext<Value>(context: Context<Value | null>, name: string): Value {
  const value = useContext(context);
  if (value === null) throw new Error(`${name} has no provider above this component`);
  return value;
}
