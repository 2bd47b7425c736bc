export { SeasonScreen as default } from '../../../../../src/screens/seasons/SeasonScreen';
