import type { ReactNode } from 'react';
import { View } from 'react-native';
import Svg, { Circle, Line } from 'react-native-svg';

import { Text } from '../text/Text';
import type { ColorToken } from '../theme/colors';
import { useColors } from '../theme/ThemeScope';
import { useLayout } from '../theme/useLayout';

export const MIN_CHART_POINT_COUNT = 2;
const PLOT_HEIGHT = 120;
const PLOT_PADDING = 8;

interface ChartPoint {
  axisLabel: string;
  /** 0 is the bottom of the plot and 1 the top. */
  fraction: number;
  /** The point in words, for screen readers and large text. */
  description: string;
  valueLabel?: string;
}

interface LineChartProps {
  points: readonly ChartPoint[];
  hue: ColorToken;
  /** A labelled range, with the names of the ranges above and below it. */
  band?: {
    minFraction: number;
    maxFraction: number;
    label: string;
    upperLabel: string;
    lowerLabel: string;
  };
}

function getOffsetY(fraction: number): number {
  return PLOT_PADDING + (1 - fraction) * (PLOT_HEIGHT - 2 * PLOT_PADDING);
}

function Plot({ points, hue }: Omit<LineChartProps, 'band'>): ReactNode {
  const colors = useColors();
  const positions = points.map(({ fraction }, index) => ({
    x: `${((index + 0.5) / points.length) * 100}%`,
    y: getOffsetY(fraction),
  }));
  const stroke = { stroke: colors[hue], strokeWidth: 2 };
  return (
    <View>
      <Svg width="100%" height={PLOT_HEIGHT}>
        {positions.map(({ x, y }, index) => {
          const next = positions[index + 1];
          return next && <Line key={x} x1={x} y1={y} x2={next.x} y2={next.y} {...stroke} />;
        })}
        {positions.map(({ x, y }, index) => {
          const isLatest = index === positions.length - 1;
          return (
            <Circle
              key={x}
              cx={x}
              cy={y}
              r={isLatest ? 6 : 4}
              fill={isLatest ? colors.text : colors.surface}
              {...stroke}
            />
          );
        })}
      </Svg>
    </View>
  );
}

/** Becomes a list with large text or a single point. Screen readers get the same list. */
export function LineChart({ points, hue, band }: LineChartProps): ReactNode {
  const { isLargeText } = useLayout();
  const description = points.map((point) => point.description).join('\n');
  if (isLargeText || points.length < MIN_CHART_POINT_COUNT)
    return <Text color="textSecondary">{description}</Text>;

  return (
    <View accessible role="img" aria-label={description} className="gap-1">
      {band && (
        <View className="flex-row items-center justify-between">
          <Text variant="label" color="textMuted">
            ↑ {band.upperLabel}
          </Text>
          <View className="flex-row items-center gap-1.5">
            <View className="h-3 w-5 rounded-xs bg-primaryContainer" />
            <Text variant="label" color="textMuted">
              {band.label}
            </Text>
          </View>
        </View>
      )}
      <View>
        {band && (
          <View
            className="absolute inset-x-0 rounded-xs bg-primaryContainer"
            style={{
              top: getOffsetY(band.maxFraction),
              bottom: PLOT_HEIGHT - getOffsetY(band.minFraction),
            }}
          />
        )}
        <Plot points={points} hue={hue} />
      </View>
      {band && (
        <Text variant="label" color="textMuted">
          ↓ {band.lowerLabel}
        </Text>
      )}
      <View className="flex-row border-t border-border pt-2">
        {points.map(({ axisLabel, valueLabel }, index) => (
          <View key={index} className="flex-1 items-center">
            {valueLabel && (
              <Text variant="label" font="bold">
                {valueLabel}
              </Text>
            )}
            <Text variant="label" color="textMuted" className="text-center">
              {axisLabel}
            </Text>
          </View>
        ))}
      </View>
    </View>
  );
}
