import Check from 'lucide-react-native/icons/check';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleDot from 'lucide-react-native/icons/circle-dot';
import CircleX from 'lucide-react-native/icons/circle-x';
import Contrast from 'lucide-react-native/icons/contrast';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import X from 'lucide-react-native/icons/x';

import type { IconComponent } from '@/components/graphics/Icon';
import type { ColorToken } from '@/components/theme/colors';
import { getOptionNoun } from '@/features/item/optionNoun';
import type { Credit } from '@/lib/content/constants';
import { findAlternativeOption, findOption, getBestOption } from '@/lib/content/options';
import type { ScoredItem } from '@/lib/content/schema';
import type { SessionAnswer, Settings } from '@/lib/storage/records';

const CALM_HEADING = 'Another way to read it';
const CREDIT_LABELS: Record<Credit, string> = {
  1: 'Full credit',
  0.5: 'Half credit',
  0: 'No credit',
};

interface Indicator {
  icon: IconComponent;
  hue: ColorToken;
}

export interface FeedbackHeader extends Indicator {
  heading: string;
}

export interface OptionRow extends Indicator {
  label: string;
  text: string;
  note?: string;
}

const NEUTRAL_INDICATOR: Indicator = { icon: CircleDot, hue: 'textMuted' };
const CALM_INDICATOR: Indicator = { icon: Lightbulb, hue: 'info' };
const INDICATORS_BY_CREDIT: Record<Credit, Indicator> = {
  1: { icon: CircleCheck, hue: 'primaryText' },
  0.5: { icon: Contrast, hue: 'warning' },
  0: { icon: CircleX, hue: 'danger' },
};

export function getFeedbackHeader(
  item: ScoredItem,
  credit: Credit,
  settings: Settings,
): FeedbackHeader {
  const noun = getOptionNoun(item);
  if (settings.calmFeedback) {
    if (credit === 1) return { heading: `You chose the best ${noun}`, icon: Check, hue: 'info' };
    return { heading: CALM_HEADING, ...CALM_INDICATOR };
  }
  const { hue } = INDICATORS_BY_CREDIT[credit];
  if (credit === 1) return { heading: `Best ${noun}`, icon: Check, hue };
  if (credit === 0.5) {
    return {
      heading: settings.scoringOn ? 'Partial credit' : `A reasonable ${noun}`,
      icon: Contrast,
      hue,
    };
  }
  return {
    heading: noun === 'reading' ? 'Not the likeliest reading' : 'Not the closest fit',
    icon: X,
    hue,
  };
}

/** Returns null when no badge is shown: with scoring off, and for no credit in Calm feedback. */
export function getBadgeLabel({ credit, xp }: SessionAnswer, settings: Settings): string | null {
  if (!settings.scoringOn || (settings.calmFeedback && credit === 0)) return null;
  return settings.showXpStreak && xp > 0 ? `+${xp} XP` : CREDIT_LABELS[credit];
}

export function getOptionRows(
  item: ScoredItem,
  answer: SessionAnswer,
  isCalm: boolean,
): OptionRow[] {
  const bestOption = getBestOption(item);
  const chosenOption = findOption(item, answer.optionId);
  const bestLabel = `Best ${getOptionNoun(item)}`;
  const bestRow = {
    ...(isCalm ? CALM_INDICATOR : INDICATORS_BY_CREDIT[1]),
    label: bestLabel,
    text: bestOption.text,
  };
  // A content update can remove the chosen option.
  if (!chosenOption) return [bestRow];

  const { text, note, credit } = chosenOption;
  if (credit < 1) {
    return [
      {
        ...(isCalm ? NEUTRAL_INDICATOR : INDICATORS_BY_CREDIT[credit]),
        label: 'You chose',
        text,
        note,
      },
      // The text of a pair's option is only its letter.
      { ...bestRow, note: item.kind === 'pair' ? bestOption.note : undefined },
    ];
  }

  const chosenRow = { ...bestRow, label: `You chose · ${bestLabel}`, note };
  const alternative = findAlternativeOption(item);
  if (!isCalm || !alternative) return [chosenRow];
  return [
    chosenRow,
    { ...NEUTRAL_INDICATOR, label: CALM_HEADING, text: alternative.text, note: alternative.note },
  ];
}
