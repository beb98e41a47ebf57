export { PromptListScreen as default } from '@/features/outLoud/PromptListScreen';
