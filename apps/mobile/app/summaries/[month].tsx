export { SummaryScreen as default } from '@/features/summaries/summary-screen';
