export { LogGameNowScreen as default } from '../../../../src/screens/games/LogGameNowScreen';
