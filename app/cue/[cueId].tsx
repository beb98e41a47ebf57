export { GlossaryEntryScreen as default } from '@/features/glossary/GlossaryEntryScreen';
