export { redirectSystemPath } from '@/features/sync/sign-in-redirect';
