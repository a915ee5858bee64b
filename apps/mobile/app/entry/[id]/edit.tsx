export { EditEntryScreen as default } from '@/features/editor/edit-entry-screen';
