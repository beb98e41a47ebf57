import { createBank, createStory, joinMessages } from '../fixtures';
import { checkStories } from './stories';

const STORY = createStory();

test('accepts valid stories', () => {
  expect(checkStories(createBank({ stories: [STORY, createStory({ id: 'story-2' })] }))).toEqual(
    [],
  );
});

test.each([
  ['story has 6 steps', [createStory({ steps: STORY.steps.slice(1) })]],
  ['story has 14 steps', [createStory({ steps: [...STORY.steps, ...STORY.steps] })]],
  ['coverStepIndex 7 is out of range', [createStory({ coverStepIndex: 7 })]],
  ['is used by 2 steps', [STORY, createStory({ id: 'story-2', steps: STORY.steps })]],
])('reports "%s"', (expectedMessage, stories) => {
  expect(joinMessages(checkStories(createBank({ stories })))).toContain(expectedMessage);
});
