import type { SimulatedDay } from '@/dev/simulatedLearner';
import type { LearnerAudience } from '@/lib/content/constants';
import { findAlternativeOption, getBestOption } from '@/lib/content/options';
import type { Option, ScoredItem } from '@/lib/content/schema';
import { getOrderedOptions } from '@/lib/practice/optionOrder';

import { formatDescriptions, formatScenes } from './itemMarkdown';

const READER_ROLES: Record<LearnerAudience, string> = { adult: 'an adult', teen: 'a 14-year-old' };

const QUESTIONS = [
  'Did a story feel repeated?',
  'Did a name feel repeated?',
  'Did a plot device feel repeated?',
  'Did a sentence pattern feel repeated?',
  'Did anything talk down to you?',
  'Did anything tell you to mask: to hide how you are, or to act like someone else?',
];

function formatInstructions(audience: LearnerAudience, dayCount: number): string {
  return [
    `These are one user’s first ${dayCount} days with an app for practising how to read people. Read them once, in order, as that user: ${READER_ROLES[audience]} who is new to the app. Descriptions replace the pictures, where a person who comes back has the same face. The app brings earlier moments back on purpose and marks them as reviews; those are only counted here. Ids and bold labels are not part of the writing.`,
    'Then answer each question with yes or no. Something feels repeated when it makes you think “I have had this one before” or “they keep doing this”. For a yes, give the ids and the words. For a no, say what came closest.',
    QUESTIONS.map((question, index) => `${index + 1}. ${question}`).join('\n'),
  ].join('\n\n');
}

/** Returns the notes that Calm feedback shows, except the best option's note for a missed pair. */
function formatNotes(item: ScoredItem, chosenOption: Option): string[] {
  const chosenLine = `**You chose:** ${chosenOption.text} | ${chosenOption.note}`;
  if (chosenOption.credit < 1) return [chosenLine, `**Best:** ${getBestOption(item).text}`];
  const alternative = findAlternativeOption(item);
  if (!alternative) return [chosenLine];
  return [chosenLine, `**Another way to read it:** ${alternative.text} | ${alternative.note}`];
}

function formatAnswer(item: ScoredItem, chosenOption: Option): string {
  const optionTexts = getOrderedOptions(item, 'trial').map(({ text }) => text);
  return [
    `### ${item.id}`,
    ...formatScenes(item),
    ...formatDescriptions(item).map((description) => `[${description}]`),
    `${item.prompt} (${optionTexts.join(' / ')})`,
    ...formatNotes(item, chosenOption),
    `**Why:** ${item.explanation}`,
    ...(item.clarifyingQuestion ? [`**You could ask:** ${item.clarifyingQuestion}`] : []),
  ].join('\n');
}

function formatDay({ dayIndex, answers }: SimulatedDay): string {
  const firstAnswers = answers.filter(({ isRepeat }) => !isRepeat);
  return [
    `## Day ${dayIndex + 1} (reviews: ${answers.length - firstAnswers.length})`,
    ...firstAnswers.map(({ item, option }) => formatAnswer(item, option)),
  ].join('\n\n');
}

/** Returns the reader's instructions, then each day's new items with their feedback. */
export function formatTrial(days: readonly SimulatedDay[], audience: LearnerAudience): string {
  return ['# Trial', formatInstructions(audience, days.length), ...days.map(formatDay)].join(
    '\n\n',
  );
}
