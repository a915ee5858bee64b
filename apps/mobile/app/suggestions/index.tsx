export { SuggestionsScreen as default } from '@/features/suggestions/suggestions-screen';
