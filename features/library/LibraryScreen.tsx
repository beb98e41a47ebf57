import { router, useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { SegmentedControl } from '@/components/controls/SegmentedControl';
import { ScreenFrame } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { GlossaryList } from '@/features/glossary/GlossaryList';
import { PathList } from '@/features/paths/PathList';
import { StoryList } from '@/features/stories/StoryList';

const SECTIONS = [
  { value: 'paths', label: 'Paths', List: PathList },
  { value: 'stories', label: 'Stories', List: StoryList },
  { value: 'glossary', label: 'Glossary', List: GlossaryList },
] as const;

export function LibraryScreen(): ReactNode {
  const params = useLocalSearchParams<{ section?: string }>();
  const { value, List } =
    SECTIONS.find((section) => section.value === params.section) ?? SECTIONS[0];
  // The header remounts with its list, which drops screen-reader focus unless it is moved here.
  const header = (
    <>
      <ScreenHeader
        overline="Learn at your own pace"
        title="Library"
        autoFocus={params.section !== undefined}
      />
      <SegmentedControl
        segments={SECTIONS}
        selectedValue={value}
        onChange={(section) => router.setParams({ section })}
      />
    </>
  );
  return (
    <ScreenFrame hasTabBar>
      <List header={header} />
    </ScreenFrame>
  );
}
