export { RootLayout as default } from '../src/navigation/RootLayout';
export { UncaughtErrorScreen as ErrorBoundary } from '../src/screens/errors/UncaughtErrorScreen';
