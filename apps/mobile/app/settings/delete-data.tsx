export { DeleteDataScreen as default } from '@/features/settings/delete-data-screen';
