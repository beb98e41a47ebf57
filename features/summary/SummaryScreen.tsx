import { router } from 'expo-router';
import Target from 'lucide-react-native/icons/target';
import type { ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/lists/ListGroup';
import { LinkListItem } from '@/components/lists/ListItem';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { StatCard } from '@/components/status/StatCard';
import { getFeedbackHeader } from '@/features/feedback/feedbackContent';
import { navigateBack } from '@/features/shell/navigateBack';
import { groupByKey, sumValues } from '@/lib/arrays';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { formatCount } from '@/lib/format';
import type { Session, SessionSource } from '@/lib/storage/records';
import { useProfile } from '@/stores/hooks';

import { SkillResultRow } from './SkillResultRow';
import { StatRow } from './StatRow';
import { CompletionCard, LevelUpCard } from './SummaryCards';
import { useRatingRequest } from './useRatingRequest';

/** A path or cue set is a step inside another screen, so it returns there. */
function getExitAction(source: SessionSource): { label: string; navigate: () => void } {
  switch (source.type) {
    case 'path':
      return {
        label: 'Back to the path',
        navigate: () => router.dismissTo(`/path/${source.pathId}`),
      };
    case 'cue':
      return { label: 'Done', navigate: navigateBack };
    default:
      return { label: 'Back to Today', navigate: () => router.dismissTo('/') };
  }
}

interface SummaryScreenProps {
  session: Session;
  runThrottledAction: (action: () => void) => void;
}

export function SummaryScreen({ session, runThrottledAction }: SummaryScreenProps): ReactNode {
  const settings = useProfile((profile) => profile.settings);
  useRatingRequest(session.levelUps.length > 0);

  const results = session.answers.flatMap((answer) => {
    const item = bundledCatalog.findScoredItem(answer.itemId);
    return item ? { ...answer, item } : [];
  });
  const totalCredit = sumValues(results.map(({ credit }) => credit));
  const { source } = session;
  const exitAction = getExitAction(source);
  const footer = (
    <>
      <Button label={exitAction.label} onPress={() => runThrottledAction(exitAction.navigate)} />
      {source.type === 'skill' && (
        <Button
          variant="text"
          label="More of this skill"
          onPress={() => runThrottledAction(() => router.dismissTo(`/skill/${source.skill}`))}
        />
      )}
    </>
  );

  return (
    <Screen glowHue="practiceGlow" footer={footer}>
      <ScreenHeader
        autoFocus
        overline="Session complete"
        title={`${formatCount(results.length, 'moment')} read`}
      />
      {session.levelUps.length === 0 && <CompletionCard />}
      {session.levelUps.map((levelUp) => (
        <LevelUpCard key={levelUp.skill} {...levelUp} />
      ))}
      <StatRow xpValue={`+${sumValues(results.map(({ xp }) => xp))}`}>
        {settings.scoringOn && (
          <StatCard
            icon={Target}
            hue="primaryText"
            value={`${totalCredit}/${results.length}`}
            label="credit"
          />
        )}
      </StatRow>
      <ListGroup>
        {[...groupByKey(results, ({ item }) => item.skill)].map(([skill, skillResults]) => (
          <SkillResultRow
            key={skill}
            skill={skill}
            credits={skillResults.map(({ credit }) => credit)}
          />
        ))}
      </ListGroup>
      <Section label="Look back">
        <ListGroup>
          {results.map(({ item, credit }) => (
            <LinkListItem
              key={item.id}
              icon={SKILL_DETAILS[item.skill].icon}
              hue={item.skill}
              title={item.title}
              caption={
                settings.scoringOn
                  ? getFeedbackHeader(item, credit, settings).heading
                  : bundledCatalog.findGlossaryEntry(item.cueId)?.term
              }
              onPress={() => router.navigate(`/session/${session.id}/${item.id}`)}
            />
          ))}
        </ListGroup>
      </Section>
    </Screen>
  );
}
