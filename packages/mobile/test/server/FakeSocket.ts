import { z } from 'zod';

import { findCaller } from './access';
import type { ChangeNotification } from './InMemoryDatabase';
import type { InMemoryServer } from './InMemoryServer';

const NORMAL_CLOSE_CODE = 1000;
const CONNECTION_LOST_CLOSE_CODE = 1006;
const NOT_AUTHENTICATED_CLOSE_CODE = 4401;

const authenticateMessageSchema = z.object({ type: z.literal('authenticate'), accessToken: z.string() });

/** A connection to /ws. Events are delivered in microtasks, so it works with fake timers. */
export class FakeSocket {
    onopen: (() => void) | null = null;
    onmessage: ((event: { data: string }) => void) | null = null;
    onclose: ((event: { code: number }) => void) | null = null;
    isClosed = false;
    private userId: string | null = null;

    constructor(
        private readonly server: InMemoryServer,
        readonly url: string
    ) {
        server.changeListeners.add(this.forwardNotification);
        this.emitWhileOpen(() => this.onopen?.());
    }

    send(data: string): void {
        const message = authenticateMessageSchema.safeParse(JSON.parse(data));
        const caller = findCaller(this.server.database, message.data?.accessToken ?? null);
        if (caller) {
            this.userId = caller.user.id;
            this.emitMessage({ type: 'authenticated' });
        } else {
            this.close(NOT_AUTHENTICATED_CLOSE_CODE);
        }
    }

    close(code = NORMAL_CLOSE_CODE): void {
        if (!this.isClosed) {
            this.isClosed = true;
            this.server.changeListeners.delete(this.forwardNotification);
            void Promise.resolve().then(() => this.onclose?.({ code }));
        }
    }

    dropConnection(): void {
        this.close(CONNECTION_LOST_CLOSE_CODE);
    }

    private readonly forwardNotification = ({ recipientId, ownerId }: ChangeNotification): void => {
        if (recipientId === this.userId) {
            this.emitMessage({ type: 'owner_data_changed', ownerId });
        }
    };

    private emitMessage(message: object): void {
        this.emitWhileOpen(() => this.onmessage?.({ data: JSON.stringify(message) }));
    }

    private emitWhileOpen(emitEvent: () => void): void {
        void Promise.resolve().then(() => {
            if (!this.isClosed) {
                emitEvent();
            }
        });
    }
}
