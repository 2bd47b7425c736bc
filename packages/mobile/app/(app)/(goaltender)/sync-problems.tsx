export { SyncProblemsScreen as default } from '../../../src/screens/sync/SyncProblemsScreen';
