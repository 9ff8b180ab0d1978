export type StopListening = () => void;

/** Named events, each with its own payload. */
export class Emitter<Events> {
  private readonly listeners: {
    [Name in keyof Events]?: Set<(event: Events[Name]) => void>;
  } = {};

  on<Name extends keyof Events>(
    name: Name,
    listener: (event: Events[Name]) => void,
  ): StopListening {
    const listeners = (this.listeners[name] ??= new Set());
    listeners.add(listener);
    return () => listeners.delete(listener);
  }

  emit<Name extends keyof Events>(name: Name, event: Events[Name]): void {
    [...(this.listeners[name] ?? [])].forEach(listener => listener(event));
  }
}

/** A value that lives outside React and tells of its changes. */
export class Watched<Value> {
  private readonly changes = new Emitter<{ change: Value }>();

  constructor(private value: Value) {}

  readonly get = (): Value => this.value;

  readonly watch = (listener: (value: Value) => void): StopListening =>
    this.changes.on('change', listener);

  set(value: Value): void {
    if (value !== this.value) {
      this.value = value;
      this.changes.emit('change', value);
    }
  }
}
