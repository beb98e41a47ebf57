export { EditRehearsalScreen as default } from '@/features/outLoud/EditRehearsalScreen';
