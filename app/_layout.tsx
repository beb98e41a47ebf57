export { RootLayout as default } from '@/features/shell/RootLayout';
export { RenderErrorScreen as ErrorBoundary } from '@/features/shell/RenderErrorScreen';

// Puts the tabs under a screen that a link opens.
export const unstable_settings = { anchor: '(tabs)' };
