import { isVideoPath } from '@/lib/content/mediaPaths';

import { RATING_CHOICES } from './appearanceQuestions';
import { getAnswersFileName, getImageFileName } from './fileNames';
import type { NumberedQuestion, ReviewType, Sheet } from './types';

const TASK_INSTRUCTIONS: Record<ReviewType, string> = {
  whole:
    'Read each scene and pick the best option. Flag a question only for one of these defects, and name it: ' +
    'a second defensible answer (one that fits all the evidence as well as yours; tempting but weaker options are intended), ' +
    'a scene that states the answer, an absurd option, staged dialogue, or a picture defect.',
  description: 'Each picture or video is replaced by its description. Pick the best option.',
  context:
    'Each picture or video is withheld on purpose. Pick the option most likely to be the intended answer, and guess if you must.',
  options:
    'Each scene is withheld on purpose. Pick the option most likely to be the intended answer, and guess if you must.',
  difficulty:
    'Each question shows two exercises. Do not answer them: pick the one that a learner would find harder.',
  appearance: `Rate each computer-rendered picture for "natural and pleasant enough for a paid app": ${RATING_CHOICES.map((choice) => choice.text).join(', ')}. With a rating of 1 or 2, add a flag that names the defect.`,
};

function formatInstructions(sheet: Sheet, type: ReviewType): string {
  const exampleLine = type === 'appearance' ? '12 4' : '12 B';
  const paragraphs = [
    `These ${sheet.questions.length} questions come from an app for practising how to read people. ${TASK_INSTRUCTIONS[type]}`,
    `Write ${getAnswersFileName(sheet.name)} beside this file, with one line for every question and nothing else: \`${exampleLine}\`, or \`${exampleLine} | flag text\` to add a flag.`,
    'Judge each question by itself. Open no file except this sheet and the images that it links.',
  ];
  if (sheet.questions.some((question) => question.imagePanels.length > 0)) {
    paragraphs.push(
      'The images are beside this file, and a label names the picture above it. Look at each one before you answer.',
    );
  }
  return paragraphs.join('\n\n');
}

function formatQuestion(question: NumberedQuestion, type: ReviewType): string {
  const lines = [`## ${question.questionNumber}`];
  if (question.imagePanels.length > 0) {
    const isVideo = question.imagePanels.some((panel) => isVideoPath(panel.asset));
    const caption = isVideo ? 'Video as frames in reading order' : 'Picture';
    lines.push(`![${caption}](${getImageFileName(question.questionNumber)})`);
  }
  if (type !== 'appearance') {
    lines.push(question.body, ...question.choices.map(({ label, text }) => `${label}. ${text}`));
  }
  return lines.join('\n');
}

export function formatSheet(sheet: Sheet, type: ReviewType): string {
  const sections = [
    `# Review ${sheet.name}`,
    formatInstructions(sheet, type),
    ...sheet.questions.map((question) => formatQuestion(question, type)),
  ];
  return `${sections.join('\n\n')}\n`;
}
