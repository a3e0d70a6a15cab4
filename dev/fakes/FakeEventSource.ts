import type { Unsubscribe } from "@/lib/services";

export class FakeEventSource<Value> {
  private readonly listeners = new Set<(value: Value) => void>();

  /** With a `currentValue`, a new listener is called at once with the latest value. */
  constructor(private currentValue?: Value) {}

  subscribe = (listener: (value: Value) => void): Unsubscribe => {
    this.listeners.add(listener);
    if (this.currentValue !== undefined) listener(this.currentValue);
    return () => void this.listeners.delete(listener);
  };

  emit = (value: Value): void => {
    if (this.currentValue !== undefined) this.currentValue = value;
    for (const listener of [...this.listeners]) listener(value);
  };
}
