export { ErrorScreen as ErrorBoundary } from '@/features/navigation/error-screen';
export { RootLayout as default } from '@/features/navigation/root-layout';
