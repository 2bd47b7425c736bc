import { attempt } from 'es-toolkit';
import { z } from 'zod';

import type { Socket } from '../../services/types';
import { calculateBackoffMs } from '../sync';

export const POLL_INTERVAL_MS = 30_000;
const AUTHENTICATION_TIMEOUT_MS = 15_000;
const UNAUTHENTICATED_CLOSE_CODE = 4401;

const serverMessageSchema = z.discriminatedUnion('type', [
    z.object({ type: z.literal('authenticated') }),
    z.object({ type: z.literal('owner_data_changed'), ownerId: z.string() }),
]);

interface LiveConnectionOptions {
    openSocket(): Socket;
    /** `rejectedToken` is the token that the server last refused, which must be renewed. */
    getAccessToken(rejectedToken: string | null): Promise<string>;
    onOwnerDataChanged(ownerId: string): void;
    /** Called when notifications may have been missed: at each poll while the socket is down, and once it authenticates. */
    onRefreshNeeded(): void;
    onError(error: unknown): void;
}

/** One user's notification socket, which reconnects with backoff from `open` until `close`. */
export class LiveConnection {
    private socket: Socket | null = null;
    private rejectedToken: string | null = null;
    private failureCount = 0;
    private isClosed = false;
    /** The authentication timeout while a socket exists, otherwise the delay before the next attempt. */
    private attemptTimer?: ReturnType<typeof setTimeout>;
    private pollTimer?: ReturnType<typeof setInterval>;

    constructor(private readonly options: LiveConnectionOptions) {}

    open(): void {
        this.startPolling();
        void this.connectSocket();
    }

    close(): void {
        this.isClosed = true;
        this.discardSocket();
        this.stopPolling();
    }

    private async connectSocket(): Promise<void> {
        try {
            const accessToken = await this.options.getAccessToken(this.rejectedToken);
            if (this.isClosed) {
                return;
            }
            const socket = this.options.openSocket();
            socket.onopen = () => socket.send(JSON.stringify({ type: 'authenticate', accessToken }));
            socket.onmessage = (event) => this.handleMessage(event.data);
            socket.onclose = (event) => {
                this.rejectedToken = event.code === UNAUTHENTICATED_CLOSE_CODE ? accessToken : null;
                this.scheduleReconnection();
            };
            this.socket = socket;
            this.attemptTimer = setTimeout(() => this.scheduleReconnection(), AUTHENTICATION_TIMEOUT_MS);
        } catch (error) {
            this.options.onError(error);
            this.scheduleReconnection();
        }
    }

    /** Ignores a malformed message and one of an unknown type, which a newer server may send. */
    private handleMessage(data: string): void {
        const [, message] = attempt(() => serverMessageSchema.parse(JSON.parse(data)));
        if (message?.type === 'authenticated') {
            clearTimeout(this.attemptTimer);
            this.failureCount = 0;
            this.stopPolling();
            this.options.onRefreshNeeded();
        } else if (message?.type === 'owner_data_changed') {
            this.options.onOwnerDataChanged(message.ownerId);
        }
    }

    private scheduleReconnection(): void {
        if (this.isClosed) {
            return;
        }
        this.discardSocket();
        this.startPolling();
        this.failureCount += 1;
        this.attemptTimer = setTimeout(() => void this.connectSocket(), calculateBackoffMs(this.failureCount));
    }

    private discardSocket(): void {
        clearTimeout(this.attemptTimer);
        if (this.socket) {
            this.socket.onopen = null;
            this.socket.onmessage = null;
            this.socket.onclose = null;
            this.socket.close();
            this.socket = null;
        }
    }

    private startPolling(): void {
        this.pollTimer ??= setInterval(() => this.options.onRefreshNeeded(), POLL_INTERVAL_MS);
    }

    private stopPolling(): void {
        clearInterval(this.pollTimer);
        this.pollTimer = undefined;
    }
}
