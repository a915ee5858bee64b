export { RelatedEntriesScreen as default } from '@/features/suggestions/related-entries-screen';
