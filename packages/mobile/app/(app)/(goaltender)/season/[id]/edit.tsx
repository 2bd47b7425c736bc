export { EditSeasonScreen as default } from '../../../../../src/screens/seasons/EditSeasonScreen';
