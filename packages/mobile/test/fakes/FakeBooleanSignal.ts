/** A device state, such as foreground or connectivity, that a test changes and the app observes. */
export class FakeBooleanSignal {
    value = true;
    private readonly listeners = new Set<(value: boolean) => void>();

    addListener = (listener: (value: boolean) => void) => {
        this.listeners.add(listener);
        return () => void this.listeners.delete(listener);
    };

    setValue(value: boolean) {
        this.value = value;
        this.listeners.forEach((listener) => listener(value));
    }
}
