import { useState, type ReactNode } from 'react';

import licenses from '@/assets/licenses.json';
import { TextLink } from '@/components/controls/TextLink';
import { Card } from '@/components/layout/Card';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { Heading } from '@/components/text/Heading';
import { Text } from '@/components/text/Text';
import { BackButton } from '@/features/shell/BackButton';

interface Acknowledgement {
  title: string;
  body: string;
  licenseText?: string;
}

const ACKNOWLEDGEMENTS: Acknowledgement[] = [
  {
    title: 'The moments',
    body: 'The scenes, answers and explanations were written and checked by AI models. They have not been tested with people. Undertone is for practice. It is not a diagnosis or a treatment.',
  },
  {
    title: 'The people',
    body: 'Everyone in the pictures and videos is computer-rendered, from the Microsoft Rocketbox avatar library (MIT licence).',
    licenseText: licenses.rocketbox,
  },
  {
    title: 'Places and props',
    body: 'Backgrounds and most props come from Poly Haven, which dedicates them to the public domain (CC0 1.0).',
  },
  {
    title: 'The typeface',
    body: 'Inter, by The Inter Project Authors (SIL Open Font Licence 1.1).',
    licenseText: licenses.inter,
  },
  {
    title: 'The icons',
    body: 'Lucide, by the Lucide contributors (ISC licence).',
    licenseText: licenses.lucide,
  },
];

function AcknowledgementCard({ title, body, licenseText }: Acknowledgement): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const toggleLabel = isExpanded ? 'Hide the licence' : 'Read the licence';
  return (
    <Card className="gap-1 p-4">
      <Heading>{title}</Heading>
      <Text color="textSecondary">{body}</Text>
      {licenseText && (
        <TextLink
          label={toggleLabel}
          accessibilityLabel={`${toggleLabel}: ${title}`}
          color="primaryText"
          aria-expanded={isExpanded}
          onPress={() => setIsExpanded(!isExpanded)}
        />
      )}
      {isExpanded && (
        <Text variant="caption" font="regular" color="textMuted">
          {licenseText}
        </Text>
      )}
    </Card>
  );
}

export function CreditsScreen(): ReactNode {
  return (
    <Screen topBar={<TopBar leading={<BackButton />} />}>
      <ScreenHeader overline="About Undertone" title="Credits" />
      {ACKNOWLEDGEMENTS.map((acknowledgement) => (
        <AcknowledgementCard key={acknowledgement.title} {...acknowledgement} />
      ))}
    </Screen>
  );
}
