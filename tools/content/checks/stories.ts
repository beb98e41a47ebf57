import type { ContentBank } from '@/lib/content/schema';

import type { Violation } from '../violation';

const MIN_STEP_COUNT = 7;
const MAX_STEP_COUNT = 10;

export function checkStories(bank: ContentBank): Violation[] {
  const allSteps = bank.stories.flatMap((story) => story.steps);
  return bank.stories.flatMap(({ id, steps, coverStepIndex }) => {
    const messages: string[] = [];
    if (steps.length < MIN_STEP_COUNT || steps.length > MAX_STEP_COUNT) {
      messages.push(
        `story has ${steps.length} steps, expected ${MIN_STEP_COUNT}-${MAX_STEP_COUNT}`,
      );
    }
    if (coverStepIndex >= steps.length) {
      messages.push(`coverStepIndex ${coverStepIndex} is out of range`);
    }
    for (const image of new Set(steps.map((step) => step.image))) {
      const useCount = allSteps.filter((step) => step.image === image).length;
      if (useCount > 1) messages.push(`image ${image} is used by ${useCount} steps`);
    }
    return messages.map((message): Violation => ({ scope: 'stories', ids: [id], message }));
  });
}
