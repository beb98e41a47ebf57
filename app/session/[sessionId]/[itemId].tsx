export { AnswerReviewScreen as default } from '@/features/summary/AnswerReviewScreen';
