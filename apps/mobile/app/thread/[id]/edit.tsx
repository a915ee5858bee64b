export { EditThreadScreen as default } from '@/features/threads/edit-thread-screen';
