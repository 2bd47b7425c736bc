export * from './CatchingHandSetting';
export * from './DeviceCredentialRow';
export * from './ProfileHeaderActions';
export * from './ProfileSummary';
export * from './RecoveryEmailNotice';
export * from './SettingsLink';
export * from './SignOutSheet';
