export { CreateProfileScreen as default } from '../../src/screens/auth/CreateProfileScreen';
