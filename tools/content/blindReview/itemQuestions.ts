import type { EyesFacesItem, Option, ScoredItem } from '@/lib/content/schema';
import { getVariantKey } from '@/lib/content/variants';
import { type RandomSource, shuffleArray } from '@/lib/random';

import { formatDescriptions, formatScenes, SIDE_LABELS } from '../itemMarkdown';
import { getMediaAssets } from '../items';
import type { Choice, Question, ReviewType } from './types';

export type ItemReviewType = Exclude<ReviewType, 'difficulty' | 'appearance'>;

const CHOICE_LABELS = 'ABCD';

function createChoices(options: readonly Option[]): Choice[] {
  return options.map((option, index) => ({
    label: CHOICE_LABELS.charAt(index),
    text: option.text,
    isExpected: option.credit === 1,
  }));
}

export function createItemQuestion(
  item: ScoredItem,
  type: ItemReviewType,
  random: RandomSource,
): Question {
  const scenes = type === 'options' ? [] : formatScenes(item);
  const descriptions = type === 'description' ? formatDescriptions(item) : [];
  const assets = type === 'whole' ? getMediaAssets(item) : [];
  return {
    sourceId: item.id,
    category: item.skill,
    exclusionKey: getVariantKey(item),
    body: [...scenes, ...descriptions, `**${item.prompt}**`].join('\n\n'),
    imagePanels: assets.map((asset, index) => ({ asset, label: SIDE_LABELS[item.kind][index] })),
    choices: createChoices(
      item.kind === 'pair' ? item.options : shuffleArray(item.options, random),
    ),
  };
}

export function createEyesFacesQuestions(
  item: EyesFacesItem,
  type: ItemReviewType,
  random: RandomSource,
): Question[] {
  const stages = [
    { name: 'eyes', asset: item.mediaAsset, description: item.description },
    { name: 'face', asset: item.mediaAssetB, description: item.descriptionB },
  ];
  return stages.map(({ name, asset, description }) => ({
    sourceId: item.id,
    category: `eyesFaces (${name})`,
    exclusionKey: item.id,
    body: type === 'description' ? `${description}\n\n**${item.prompt}**` : `**${item.prompt}**`,
    imagePanels: type === 'whole' ? [{ asset }] : [],
    choices: createChoices(shuffleArray(item.options, random)),
  }));
}
