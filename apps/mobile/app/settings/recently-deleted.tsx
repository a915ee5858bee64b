export { RecentlyDeletedScreen as default } from '@/features/entries/recently-deleted-screen';
