export { EntryScreen as default } from '@/features/entries/entry-screen';
