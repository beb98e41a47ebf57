import type { EyesFacesItem, Option, Scene, ScoredItem } from '@/lib/content/schema';
import { type RandomSource, shuffleArray } from '@/lib/random';

import { getMediaAssets, getVariantKey } from '../items';
import { getDescriptions, getScenes } from '../text';
import type { Choice, Question, ReviewType } from './types';

export type ItemReviewType = Exclude<ReviewType, 'difficulty' | 'appearance'>;

const CHOICE_LABELS = 'ABCD';
const SIDE_LABELS: Record<ScoredItem['kind'], readonly string[]> = {
  choice: [],
  pair: ['A', 'B'],
  whatChanged: ['Usually', 'Today'],
};

function createChoices(options: readonly Option[]): Choice[] {
  return options.map((option, index) => ({
    label: CHOICE_LABELS.charAt(index),
    text: option.text,
    isExpected: option.credit === 1,
  }));
}

function formatScene(scene: Scene): string {
  const context = scene.format === 'chat' ? `(Chat) ${scene.context}` : scene.context;
  const lines = scene.lines.map(({ speaker, deliveryNote, text }) =>
    deliveryNote ? `> ${speaker} (${deliveryNote}): ${text}` : `> ${speaker}: ${text}`,
  );
  return [context, ...lines].join('\n');
}

/** A single text belongs to the whole item, so it gets no side label. */
function labelSides(item: ScoredItem, texts: string[]): string[] {
  if (texts.length < 2) return texts;
  return texts.map((text, index) => `**${SIDE_LABELS[item.kind][index]}:** ${text}`);
}

export function createItemQuestion(
  item: ScoredItem,
  type: ItemReviewType,
  random: RandomSource,
): Question {
  const scenes = type === 'options' ? [] : getScenes(item).map(formatScene);
  const descriptions = type === 'description' ? getDescriptions(item) : [];
  const assets = type === 'whole' ? getMediaAssets(item) : [];
  return {
    sourceId: item.id,
    category: item.skill,
    exclusionKey: getVariantKey(item),
    body: [
      ...labelSides(item, scenes),
      ...labelSides(item, descriptions),
      `**${item.prompt}**`,
    ].join('\n\n'),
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
