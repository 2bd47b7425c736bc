export { SeasonsScreen as default } from '../../../../src/screens/seasons/SeasonsScreen';
