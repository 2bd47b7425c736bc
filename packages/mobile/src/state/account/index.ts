export { deleteDeviceCredential, fetchDeviceCredentials } from './deviceCredentials';
export { exportRecords, type ExportStage } from './exportRecords';
export { addAccountListeners } from './listeners';
export { type EmailCodes, requestEmailVerification, verifyEmail } from './recoveryEmail';
export { deleteAccount, signOut } from './signOut';
