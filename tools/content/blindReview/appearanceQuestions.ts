import { groupByKey } from '@/lib/arrays';
import type { ContentBank } from '@/lib/content/schema';

import { getElement } from '../../common/lookup';
import { getMediaAssets } from '../items';
import { selectItems, selectStories } from './selection';
import type { Choice, Question, ReviewSelection } from './types';

/** A picture rated 2 or below must be redone. */
export const RATING_CHOICES: Choice[] = [
  { label: '1', text: '1 (broken or unsettling)', isExpected: false },
  { label: '2', text: '2 (unnatural)', isExpected: false },
  { label: '3', text: '3 (acceptable)', isExpected: true },
  { label: '4', text: '4 (good)', isExpected: true },
  { label: '5', text: '5 (excellent)', isExpected: true },
];

function createRatingQuestion(category: string, id: string, asset: string): Question {
  return {
    sourceId: `${id} (${asset})`,
    category,
    exclusionKey: asset,
    body: '',
    imagePanels: [{ asset }],
    choices: RATING_CHOICES,
  };
}

/** Returns one question for each distinct still. Videos and eye crops are excluded. */
export function createAppearanceQuestions(
  bank: ContentBank,
  selection: ReviewSelection,
): Question[] {
  const questions = [
    ...selectItems(bank.scoredItems, selection)
      .filter((item) => item.mediaType === 'photo')
      .flatMap((item) =>
        getMediaAssets(item).map((asset) => createRatingQuestion(item.skill, item.id, asset)),
      ),
    ...selectItems(bank.eyesFacesItems, selection).map((item) =>
      createRatingQuestion('eyesFaces', item.id, item.mediaAssetB),
    ),
    ...selectStories(bank.stories, selection).flatMap((story) =>
      story.steps.map((step) => createRatingQuestion('stories', story.id, step.image)),
    ),
  ];
  const questionsByAsset = groupByKey(questions, (question) => question.exclusionKey);
  return [...questionsByAsset.values()].map((group) => getElement(group, 0));
}
