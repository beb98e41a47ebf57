import { AccessibilityInfo, Appearance, Dimensions } from 'react-native';

/** react-native-web ignores `thumbColor` on a switch that is on. */
const SWITCH_THUMB_CSS = ':has(+ input[role="switch"]) { background-color: white !important }';

/** Supplies what react-native-web lacks of the phone APIs that the app calls. */
export function configureBrowserPreview(fontScale: number): void {
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  Appearance.setColorScheme = () => {};
  document.head.insertAdjacentHTML('beforeend', `<style>${SWITCH_THUMB_CSS}</style>`);
  const getDimensions = Dimensions.get;
  Dimensions.get = (target) => Object.assign(getDimensions(target), { fontScale });
}
