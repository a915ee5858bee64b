export { SummariesLink, UnreadSummaryBanner } from './summary-banners';
