import { bundledCatalog } from '@/lib/content/bundledCatalog';

import { blockRequests, fillField, pressControl, scrollToEnd, type Scenario } from '../scenario';

const [path, finishedPath] = bundledCatalog.paths;
const [story] = bundledCatalog.stories;
const LESSON_URL = `/path/${path?.id}/${path?.steps[0]?.id}`;
const STORY_URL = `/story/${story?.id}`;
const PROMPT_ID = 'outLoud-0025';
const PROMPT_URL = `/out-loud/${PROMPT_ID}`;
const GLOSSARY_URL = '/library?section=glossary';
const TIMESTAMP = new Date().toISOString();
const OVERSIZED_REHEARSAL = {
  id: 'oversized',
  itemId: PROMPT_ID,
  text: 'a'.repeat(1e6),
  createdAt: TIMESTAMP,
  updatedAt: TIMESTAMP,
};
const typeReply = fillField('Your reply', 'I can’t this time, but thanks for asking.');

export const LIBRARY_SCENARIOS: Scenario[] = [
  { name: 'paths', url: '/library', profile: 'month' },
  { name: 'paths-locked', url: '/library', profile: 'firstDay' },
  { name: 'path', url: `/path/${path?.id}`, profile: 'month' },
  { name: 'path-locked', url: `/path/${path?.id}`, profile: 'firstDay' },
  {
    name: 'path-finished',
    url: `/path/${finishedPath?.id}`,
    profile: 'month',
  },
  { name: 'path-lesson', url: LESSON_URL, profile: 'month' },
  { name: 'path-lesson-locked', url: LESSON_URL, profile: 'firstDay' },
  { name: 'stories', url: '/library?section=stories', profile: 'month' },
  { name: 'stories-locked', url: '/library?section=stories', profile: 'firstDay' },
  { name: 'story', url: STORY_URL, profile: 'month', steps: [pressControl('Next')] },
  {
    name: 'story-last-step',
    url: STORY_URL,
    profile: 'month',
    steps: story?.steps.slice(1).map(() => pressControl('Next')),
  },
  {
    name: 'story-missing-picture',
    url: STORY_URL,
    profile: 'month',
    preparePage: blockRequests(/\.webp/),
  },
  { name: 'story-locked', url: STORY_URL, profile: 'firstDay' },
  { name: 'glossary', url: GLOSSARY_URL, profile: 'firstDay' },
  {
    name: 'glossary-search',
    url: GLOSSARY_URL,
    profile: 'firstDay',
    steps: [pressControl('Subtext', 'radio'), fillField('Search cues', 'we’ll see')],
  },
  {
    name: 'glossary-no-match',
    url: GLOSSARY_URL,
    profile: 'firstDay',
    steps: [fillField('Search cues', 'zzz')],
  },
  { name: 'glossary-entry', url: '/cue/soft-no', profile: 'firstDay' },
  {
    name: 'glossary-entry-related',
    url: '/cue/soft-no',
    profile: 'firstDay',
    steps: [scrollToEnd],
  },
  { name: 'out-loud-prompts', url: '/out-loud', profile: 'month' },
  { name: 'out-loud-prompts-locked', url: '/out-loud', profile: 'firstDay' },
  { name: 'out-loud-locked', url: PROMPT_URL, profile: 'firstDay' },
  { name: 'out-loud-empty', url: PROMPT_URL, profile: 'month' },
  {
    name: 'out-loud-examples',
    url: PROMPT_URL,
    profile: 'month',
    steps: [typeReply, pressControl('Show example replies'), scrollToEnd],
  },
  {
    name: 'out-loud-too-long',
    url: PROMPT_URL,
    profile: 'month',
    steps: [fillField('Your reply', 'No, thank you 🙂 '.repeat(64))],
  },
  {
    name: 'out-loud-unsaved',
    url: PROMPT_URL,
    profile: 'month',
    steps: [typeReply, pressControl('Go back')],
  },
  {
    name: 'out-loud-storage-full',
    url: PROMPT_URL,
    profile: 'month',
    records: { rehearsals: [OVERSIZED_REHEARSAL] },
    steps: [typeReply, pressControl('Save')],
  },
  { name: 'rehearsals', url: '/rehearsals', profile: 'month' },
  { name: 'rehearsals-empty', url: '/rehearsals', profile: 'firstDay' },
  {
    name: 'rehearsals-delete',
    url: '/rehearsals',
    profile: 'month',
    steps: [pressControl(/^Delete:/)],
  },
];
