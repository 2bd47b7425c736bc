/** The user was not signed in, or stopped being signed in before the response arrived. */
export class SessionEndedError extends Error {
    override readonly name = 'SessionEndedError';

    constructor(userId: string) {
        super(`The session of userId=${userId} has ended`);
    }
}
