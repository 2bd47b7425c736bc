export { DeviceCredentialsScreen as default } from '../../../src/screens/settings/DeviceCredentialsScreen';
