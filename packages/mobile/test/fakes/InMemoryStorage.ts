import type { KeyValueStorage, SecureStorage } from '../../src/services/types';

export class InMemoryStorage implements KeyValueStorage, SecureStorage {
    readonly values = new Map<string, string>();

    async getItem(key: string) {
        return this.values.get(key) ?? null;
    }

    async setItem(key: string, value: string) {
        this.values.set(key, value);
    }

    async removeItem(key: string) {
        this.values.delete(key);
    }

    async getAllKeys() {
        return [...this.values.keys()];
    }

    async multiGet(keys: readonly string[]) {
        return keys.map((key) => [key, this.values.get(key) ?? null] as const);
    }
}
