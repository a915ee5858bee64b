export { NewThreadScreen as default } from '@/features/threads/new-thread-screen';
