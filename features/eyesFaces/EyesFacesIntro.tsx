import Eye from 'lucide-react-native/icons/eye';
import ScanFace from 'lucide-react-native/icons/scan-face';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/controls/Button';
import { Screen } from '@/components/layout/Screen';
import { ScreenHeader } from '@/components/layout/ScreenHeader';
import { TopBar } from '@/components/layout/TopBar';
import { ListGroup } from '@/components/lists/ListGroup';
import { ListItem } from '@/components/lists/ListItem';
import { DecorativeImage } from '@/components/media/FillImage';
import { Footnote } from '@/components/text/Footnote';
import { BackButton } from '@/features/shell/BackButton';
import { EYES_FACES_ITEM_COUNT } from '@/lib/practice/eyesFaces';
import { useProfile } from '@/stores/hooks';

import { EarlierResults } from './EarlierResults';

export function EyesFacesIntro({ onStart }: { onStart: () => void }): ReactNode {
  const results = useProfile((profile) => profile.eyesFacesResults);
  return (
    <Screen
      topBar={<TopBar leading={<BackButton />} />}
      footer={<Button label="Start" onPress={onStart} />}
    >
      <ScreenHeader
        overline={`${EYES_FACES_ITEM_COUNT} faces · Not timed`}
        overlineColor="primaryText"
        title="Eyes & Faces"
        description="See what the eyes tell you, and what the rest of the face adds."
      />
      <View aria-hidden className="aspect-[5/2] w-full overflow-hidden rounded-lg bg-surfaceRaised">
        <DecorativeImage mediaPath="art/eyes-faces.webp" />
      </View>
      <ListGroup>
        <ListItem
          icon={Eye}
          hue="info"
          title="First, the eyes"
          caption="Name the feeling. A guess is fine."
        />
        <ListItem
          icon={ScanFace}
          hue="primaryText"
          title="Then, the whole face"
          caption="Keep your answer or change it."
        />
      </ListGroup>
      <Footnote text="This is practice, not a diagnosis. The faces are computer-rendered and shown close up. You see the answers at the end, and a run isn’t saved if you leave early." />
      <EarlierResults results={results} />
    </Screen>
  );
}
