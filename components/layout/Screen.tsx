import { LinearGradient } from 'expo-linear-gradient';
import { createContext, use, type ReactNode, type Ref } from 'react';
import { KeyboardAvoidingView, ScrollView, View, type ScrollViewProps } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { getGlowColor, applyOpacity, type ColorToken } from '../theme/colors';
import { useColors, useScheme } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

const GLOW_STYLE = { position: 'absolute', top: 0, left: 0, right: 0, height: 340 } as const;
const FOOTER_FADE_STYLE = { ...GLOW_STYLE, top: -12, height: 12, pointerEvents: 'none' } as const;
const MIN_EDGE_PADDING = 12;

/** An app-wide notice that every screen shows above its main button. */
export const ScreenNoticeContext = createContext<ReactNode>(null);

interface ScreenFrameProps {
  glowHue?: ColorToken;
  /** Docked above the content. */
  topBar?: ReactNode;
  /** Docked below the content and above the keyboard. */
  footer?: ReactNode;
  footerColor?: ColorToken;
  /** True when a tab bar covers the bottom safe area. */
  hasTabBar?: boolean;
  children: ReactNode;
}

/** The page background, safe areas and docked bars. `children` do their own scrolling. */
export function ScreenFrame({
  glowHue = 'brandGlow',
  topBar,
  footer,
  footerColor = 'background',
  hasTabBar,
  children,
}: ScreenFrameProps): ReactNode {
  const insets = useSafeAreaInsets();
  const colors = useColors();
  const glowColor = getGlowColor(useScheme(), glowHue);
  const { columnStyle } = useLayout();
  const notice = use(ScreenNoticeContext);
  const paddingBottom = hasTabBar ? 0 : Math.max(insets.bottom, MIN_EDGE_PADDING);

  return (
    <View className="flex-1 bg-background">
      <LinearGradient colors={[glowColor, colors.background]} style={GLOW_STYLE} />
      <KeyboardAvoidingView
        testID="screen-safe-area"
        behavior="padding"
        // The keyboard covers the bottom inset, so the footer does not need it too.
        keyboardVerticalOffset={Math.min(MIN_EDGE_PADDING - paddingBottom, 0)}
        style={{
          flex: 1,
          paddingTop: insets.top,
          paddingLeft: insets.left,
          paddingRight: insets.right,
        }}
      >
        {topBar && <View style={columnStyle}>{topBar}</View>}
        {children}
        <View
          testID="screen-footer"
          style={[columnStyle, { paddingBottom, backgroundColor: colors[footerColor] }]}
        >
          {!hasTabBar && (
            <LinearGradient
              colors={[applyOpacity(colors[footerColor], 0), colors[footerColor]]}
              style={FOOTER_FADE_STYLE}
            />
          )}
          {notice}
          {footer && <View className="gap-1 pt-3">{footer}</View>}
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

export interface ScrollColumnProps extends ScrollViewProps {
  ref?: Ref<ScrollView>;
  /** Spans the window's full width, above the column. */
  banner?: ReactNode;
}

export function ScrollColumn({ banner, children, ...scrollProps }: ScrollColumnProps): ReactNode {
  const { columnStyle } = useLayout();
  return (
    <ScrollView
      {...scrollProps}
      contentContainerClassName="grow"
      keyboardShouldPersistTaps="handled"
    >
      {banner}
      <View className="grow gap-3 pb-4 pt-2" style={columnStyle}>
        {children}
      </View>
    </ScrollView>
  );
}

/** A `ScreenFrame` whose content is one scrolling column. */
export function Screen({ children, ...frameProps }: ScreenFrameProps): ReactNode {
  return (
    <ScreenFrame {...frameProps}>
      <ScrollColumn>{children}</ScrollColumn>
    </ScreenFrame>
  );
}
