export { NewEntryScreen as default } from '@/features/editor/new-entry-screen';
