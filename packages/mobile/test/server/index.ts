export { FakeNetwork } from './FakeNetwork';
export { InMemoryServer, type SeededAccount } from './InMemoryServer';
