import Eye from 'lucide-react-native/icons/eye';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Icon } from '@/components/graphics/Icon';
import { Card } from '@/components/layout/Card';
import { Columns } from '@/components/layout/Columns';
import { LabelledProgressBar } from '@/components/status/ProgressBar';
import { ProgressRing } from '@/components/status/ProgressRing';
import { Text } from '@/components/text/Text';
import { useLayout } from '@/components/theme/useLayout';
import {
  groupAnswersByFeeling,
  sumEyesFacesCredits,
  type EyesFacesAnswer,
} from '@/lib/practice/eyesFaces';

const STAGES = [
  { creditKey: 'eyesCredit', label: 'Eyes only', icon: Eye, hue: 'info' },
  { creditKey: 'faceCredit', label: 'Full face', icon: ScanFace, hue: 'primaryText' },
] as const;

interface BreakdownProps {
  answers: readonly EyesFacesAnswer[];
}

function describeCredits(answers: readonly EyesFacesAnswer[]): string {
  const credits = sumEyesFacesCredits(answers);
  return STAGES.map(
    ({ creditKey, label }) => `${label}: ${credits[creditKey]} of ${answers.length}.`,
  ).join(' ');
}

export function CreditRings({ answers }: BreakdownProps): ReactNode {
  const credits = sumEyesFacesCredits(answers);
  return (
    <Card accessible aria-label={describeCredits(answers)} className="px-2 py-5">
      <Columns>
        {STAGES.map(({ creditKey, label, icon, hue }) => (
          <View key={creditKey} className="items-center gap-3">
            <ProgressRing value={credits[creditKey]} maxValue={answers.length} hue={hue} />
            <View className="flex-row items-center gap-1.5">
              <Icon icon={icon} color={hue} size={18} />
              <Text font="bold" className="shrink">
                {label}
              </Text>
            </View>
          </View>
        ))}
      </Columns>
    </Card>
  );
}

function FeelingRow({ feeling, answers }: BreakdownProps & { feeling: string }): ReactNode {
  const { isLargeText } = useLayout();
  const credits = sumEyesFacesCredits(answers);
  const description = `${feeling}. ${describeCredits(answers)}`;
  if (isLargeText) return <Text>{description}</Text>;
  return (
    <View accessible aria-label={description} className="flex-row items-center gap-3">
      <Text variant="caption" font="bold" className="w-2/5">
        {feeling}
      </Text>
      {STAGES.map(({ creditKey, hue }) => (
        <View key={creditKey} className="flex-1">
          <LabelledProgressBar
            value={credits[creditKey]}
            maxValue={answers.length}
            hue={hue}
            label={`${credits[creditKey]}/${answers.length}`}
          />
        </View>
      ))}
    </View>
  );
}

export function FeelingBreakdown({ answers }: BreakdownProps): ReactNode {
  const { isLargeText } = useLayout();
  return (
    <Card className="gap-3.5 p-4">
      {!isLargeText && (
        <View aria-hidden className="flex-row gap-3">
          <Text variant="overline" color="textMuted" className="w-2/5">
            Feeling
          </Text>
          {STAGES.map(({ label }) => (
            <Text key={label} variant="overline" color="textMuted" className="flex-1">
              {label}
            </Text>
          ))}
        </View>
      )}
      {groupAnswersByFeeling(answers).map(([feeling, feelingAnswers]) => (
        <FeelingRow key={feeling} feeling={feeling} answers={feelingAnswers} />
      ))}
    </Card>
  );
}
