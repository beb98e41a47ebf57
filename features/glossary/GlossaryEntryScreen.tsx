import { clsx } from 'clsx';
import { router, useLocalSearchParams } from 'expo-router';
import Globe from 'lucide-react-native/icons/globe';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import Lock from 'lucide-react-native/icons/lock';
import Shuffle from 'lucide-react-native/icons/shuffle';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { Section } from '@/components/layout/Section';
import { TopBar } from '@/components/layout/TopBar';
import { ListGroup } from '@/components/lists/ListGroup';
import { SKILL_DETAILS } from '@/components/skillDetails';
import { Heading } from '@/components/text/Heading';
import { Overline } from '@/components/text/Overline';
import { Text } from '@/components/text/Text';
import { getHighlightColor } from '@/components/theme/colors';
import { useColors } from '@/components/theme/ThemeScope';
import { useLayout } from '@/components/theme/useLayout';
import { useSessionLauncher } from '@/features/session/useSessionLauncher';
import { BackButton } from '@/features/shell/BackButton';
import { NotFoundScreen } from '@/features/shell/NotFoundScreen';
import { bundledCatalog } from '@/lib/content/bundledCatalog';
import { canAccessContent, createVisibilityPredicate } from '@/lib/practice/access';
import { useLearnerAudience, useProfile } from '@/stores/hooks';

import { RelatedItems } from './RelatedItems';

function TextRow({ text, detail }: { text: string; detail?: string }): ReactNode {
  const isRow = !useLayout().isLargeText;
  return (
    <View accessible className={clsx('gap-x-3 px-4 py-3.5', isRow && 'flex-row items-center')}>
      <Text className={clsx(isRow && 'flex-1')}>{text}</Text>
      {detail && (
        <Text variant="caption" color="textMuted">
          {detail}
        </Text>
      )}
    </View>
  );
}

export function GlossaryEntryScreen(): ReactNode {
  const { cueId } = useLocalSearchParams<{ cueId: string }>();
  const colors = useColors();
  const audience = useLearnerAudience();
  const entitlement = useProfile((profile) => profile.entitlement);
  const excludedItemIds = useProfile((profile) => profile.excludedItemIds);
  const { launchSession, launchDialog } = useSessionLauncher();
  const entry = bundledCatalog.findGlossaryEntry(cueId);
  if (!entry) return <NotFoundScreen />;

  const { name, icon } = SKILL_DETAILS[entry.skill];
  const relatedItems = bundledCatalog
    .getItemsForCue(cueId)
    .filter(createVisibilityPredicate(audience, excludedItemIds))
    .sort((first, second) => first.level - second.level);
  const mainButton = relatedItems.some((item) => canAccessContent(item, entitlement)) ? (
    <Button label="Practise this cue" onPress={() => launchSession({ type: 'cue', cueId })} />
  ) : (
    <Button
      variant="secondary"
      icon={Lock}
      label="Unlock to practise"
      onPress={() => router.navigate('/unlock')}
    />
  );

  return (
    <Screen
      glowHue={entry.skill}
      topBar={<TopBar leading={<BackButton />} caption="Glossary" />}
      footer={relatedItems.length > 0 && mainButton}
    >
      <View className="gap-1.5">
        <Overline icon={icon} color={entry.skill} label={name} />
        <Heading variant="display">{entry.term}</Heading>
      </View>
      <View className="flex-row flex-wrap gap-2">
        {entry.examplePhrases.map((phrase) => (
          <View
            key={phrase}
            className="max-w-full rounded-md rounded-bl-xs px-3.5 py-2"
            style={{ backgroundColor: getHighlightColor(colors, entry.skill) }}
          >
            <Text font="medium">{phrase}</Text>
          </View>
        ))}
      </View>
      <Section icon={Lightbulb} iconColor="primaryText" label="Usual meanings">
        <ListGroup>
          {entry.meanings.map((meaning, index) => (
            <TextRow key={meaning} text={meaning} detail={index === 0 ? 'Often' : 'Sometimes'} />
          ))}
        </ListGroup>
      </Section>
      <Section icon={Shuffle} iconColor="warning" label="Common misreadings">
        <ListGroup>
          {entry.misreadings.map((misreading) => (
            <TextRow key={misreading} text={misreading} />
          ))}
        </ListGroup>
      </Section>
      {entry.regionalNote && (
        <Section icon={Globe} iconColor="tone" label="Where it differs">
          <ListGroup>
            <TextRow text={entry.regionalNote} />
          </ListGroup>
        </Section>
      )}
      <RelatedItems
        items={relatedItems}
        onPractise={(itemId) => launchSession({ type: 'cue', cueId, itemId })}
      />
      {launchDialog}
    </Screen>
  );
}
