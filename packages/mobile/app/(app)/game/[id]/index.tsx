export { GameSummaryScreen as default } from '../../../../src/screens/summary/GameSummaryScreen';
