import { clsx } from 'clsx';
import { Fragment, type ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/graphics/Icon';
import { Divider } from '@/components/layout/Card';
import { Badge } from '@/components/status/Badge';
import { Heading } from '@/components/text/Heading';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import { useColors } from '@/components/theme/ThemeScope';
import { useLayout } from '@/components/theme/useLayout';
import { isSafetyItem } from '@/lib/content/safety';
import type { ScoredItem } from '@/lib/content/schema';
import type { SessionAnswer, Settings } from '@/lib/storage/records';

import {
  getBadgeLabel,
  getOptionRows,
  type FeedbackHeader,
  type OptionRow,
} from './feedbackContent';
import { FeedbackLinks } from './FeedbackLinks';

function OptionRowView({ icon, hue, label, text, note }: OptionRow): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <View accessible className="flex-row gap-3 px-3.5 py-2.5">
      {!isLargeText && (
        <View className="pt-2.5">
          <Icon icon={icon} color={hue} />
        </View>
      )}
      <View className="flex-1">
        <Text variant="overline" color={hue}>
          {label}
        </Text>
        <Text font="bold">{text}</Text>
        {note && <Text color="textSecondary">{note}</Text>}
      </View>
    </View>
  );
}

interface FeedbackPanelProps {
  item: ScoredItem;
  answer: SessionAnswer;
  header: FeedbackHeader;
  settings: Settings;
}

export function FeedbackPanel({ item, answer, header, settings }: FeedbackPanelProps): ReactNode {
  const hueStyle = { backgroundColor: useColors()[header.hue] };
  const { gutter, isLargeText } = useLayout();
  const badgeLabel = getBadgeLabel(answer, settings);

  return (
    <View className="rounded-t-xxl pt-0.5" style={hueStyle}>
      <View
        className="gap-3 rounded-t-xxl bg-surface pb-3 pt-5"
        style={{ paddingHorizontal: gutter }}
      >
        <View className={clsx('gap-3', isLargeText ? 'items-start' : 'flex-row items-center')}>
          <View className="h-9 w-9 items-center justify-center rounded-full" style={hueStyle}>
            <Icon icon={header.icon} color="onPrimary" isBold />
          </View>
          <Heading autoFocus className={isLargeText ? 'w-full' : 'flex-1'}>
            {header.heading}
          </Heading>
          {badgeLabel && (
            <Badge label={badgeLabel} hue={settings.calmFeedback ? 'textSecondary' : header.hue} />
          )}
        </View>

        {isSafetyItem(item) && answer.credit < 1 && (
          <Text font="medium">
            This one is about staying safe. If it happens to you and you are unsure, ask someone you
            trust.
          </Text>
        )}
        {item.kind === 'pair' && <Text font="medium">{item.prompt}</Text>}
        <View className="rounded-md border border-border bg-background">
          {getOptionRows(item, answer, settings.calmFeedback).map((row, index) => (
            <Fragment key={row.label}>
              {index > 0 && <Divider />}
              <OptionRowView {...row} />
            </Fragment>
          ))}
        </View>

        <View className="gap-1">
          <Overline label="Why" />
          <Text color="textSecondary">{item.explanation}</Text>
        </View>

        {item.clarifyingQuestion && (
          <View className="gap-1 rounded-md rounded-bl-xs bg-surfaceRaised px-3.5 py-3">
            <Overline label="You could ask" color={header.hue} />
            <Text font="medium">“{item.clarifyingQuestion}”</Text>
          </View>
        )}

        <FeedbackLinks item={item} hue={header.hue} />
      </View>
    </View>
  );
}
