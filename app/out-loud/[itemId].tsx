export { NewRehearsalScreen as default } from '@/features/outLoud/NewRehearsalScreen';
