import { isHiddenFromAccessibility, screen } from '@testing-library/react-native';
import { processColor, StyleSheet } from 'react-native';
import type { ReactTestInstance } from 'react-test-renderer';

/** Returns the native elements in reading order, including those of covered screens. */
export function getHostElements(root: ReactTestInstance = screen.UNSAFE_root) {
  return root.findAll((node) => typeof node.type === 'string');
}

export function getAccessibleElements() {
  const cache = new WeakMap();
  return getHostElements().filter((element) => !isHiddenFromAccessibility(element, { cache }));
}

export function getStyle(element: ReactTestInstance) {
  return StyleSheet.flatten(element.props.style) ?? {};
}

export function getTextContent(node: ReactTestInstance | string): string {
  return typeof node === 'string' ? node : node.children.map(getTextContent).join('');
}

export function getLabel({ props }: ReactTestInstance): string | undefined {
  return props['aria-label'] ?? props.accessibilityLabel;
}

/** Returns every visible text and accessibility label, in reading order. */
export function getReadableText() {
  return getAccessibleElements()
    .flatMap((element) => [getLabel(element), element.type === 'Text' && getTextContent(element)])
    .filter(Boolean)
    .join('\n');
}

/** True for a saturated colour whose hue lies between magenta and orange. */
function isRedOrPink(color: string) {
  const argb = processColor(color) as number;
  const [red, green, blue] = [16, 8, 0].map((shift) => (argb >>> shift) & 0xff);
  const chroma = red - Math.min(green, blue);
  return red >= Math.max(green, blue) && chroma > 12 && (green - blue) / chroma < 0.35;
}

export function findRedColors() {
  return getHostElements()
    .flatMap((element) => Object.entries({ ...element.props, ...getStyle(element) }))
    .filter(([key, value]) => /color$|^stroke$|^fill$/i.test(key) && typeof value === 'string')
    .map(([, color]) => color as string)
    .filter(isRedOrPink);
}
