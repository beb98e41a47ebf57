export { RehearsalListScreen as default } from '@/features/outLoud/RehearsalListScreen';
