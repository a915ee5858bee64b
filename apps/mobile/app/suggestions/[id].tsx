export { SuggestionReviewScreen as default } from '@/features/suggestions/suggestion-review-screen';
