export { SummariesScreen as default } from '@/features/summaries/summaries-screen';
