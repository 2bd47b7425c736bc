export { FakeNetwork } from './FakeNetwork';
export type { ApiRequest, ApiResponse } from './http';
export { InMemoryServer, type SeededAccount, type SeedRecords } from './InMemoryServer';
export type { RequestHold } from './RequestHold';
