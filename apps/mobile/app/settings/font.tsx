export { FontScreen as default } from '@/features/appearance/font-screen';
