export { StartRedirect as default } from '../src/navigation/StartRedirect';
