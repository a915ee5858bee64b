export { MoodPackScreen as default } from '@/features/appearance/mood-pack-screen';
