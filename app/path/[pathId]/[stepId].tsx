export { LessonScreen as default } from '@/features/paths/LessonScreen';
