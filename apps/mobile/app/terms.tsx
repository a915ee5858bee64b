export { TermsScreen as default } from '@/features/paywall/terms-screen';
