export { EyesFacesScreen as default } from '@/features/eyesFaces/EyesFacesScreen';
