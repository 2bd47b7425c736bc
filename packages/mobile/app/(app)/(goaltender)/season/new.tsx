export { NewSeasonScreen as default } from '../../../../src/screens/seasons/NewSeasonScreen';
