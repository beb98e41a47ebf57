import { clsx } from 'clsx';
import { useEffect, type ReactNode } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { TextLink } from '../controls/TextLink';
import { Icon, type IconComponent } from '../graphics/Icon';
import { Text } from '../text/Text';
import { getTintStyle } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

export interface InlineAlertProps {
  icon: IconComponent;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

/** Docked above a main button, so its text uses the `counter` variant's scale limit. */
export function InlineAlert({ icon, title, detail, action }: InlineAlertProps): ReactNode {
  const colors = useColors();
  const { isLargeText } = useLayout();

  // Live regions exist only on Android.
  useEffect(() => {
    if (Platform.OS === 'ios')
      AccessibilityInfo.announceForAccessibility(`${title}. ${detail ?? ''}`);
  }, [detail, title]);

  return (
    <View
      role="alert"
      aria-live="polite"
      className={clsx('rounded-md border px-4', !isLargeText && 'flex-row items-center gap-3')}
      style={getTintStyle(colors, 'info')}
    >
      {!isLargeText && <Icon icon={icon} color="info" />}
      <View className={clsx('py-3', !isLargeText && 'flex-1')}>
        <Text variant="counter">{title}</Text>
        {detail && (
          <Text variant="counter" font="medium" color="textSecondary">
            {detail}
          </Text>
        )}
      </View>
      {action && <TextLink {...action} variant="counter" color="info" />}
    </View>
  );
}
