import { AccessibilityInfo, Dimensions } from 'react-native';

/** react-native-web ignores `thumbColor` on a switch that is on. */
const SWITCH_THUMB_CSS = ':has(+ input[role="switch"]) { background-color: white !important }';

/** Supplies what react-native-web lacks: focus events, a text scale and the switch's thumb colour. */
export function configureBrowserPreview(fontScale: number): void {
  AccessibilityInfo.sendAccessibilityEvent = () => {};
  document.head.insertAdjacentHTML('beforeend', `<style>${SWITCH_THUMB_CSS}</style>`);
  const getDimensions = Dimensions.get;
  Dimensions.get = (target) => Object.assign(getDimensions(target), { fontScale });
}
