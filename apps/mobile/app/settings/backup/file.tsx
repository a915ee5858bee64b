export { FileScreen as default } from '@/features/backup/file-screen';
