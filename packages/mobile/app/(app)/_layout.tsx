export { SignedInStack as default } from '../../src/navigation/SignedInStack';
