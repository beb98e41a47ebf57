export { PathScreen as default } from '@/features/paths/PathScreen';
