import { router } from 'expo-router';
import ImageIcon from 'lucide-react-native/icons/image';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Target from 'lucide-react-native/icons/target';
import Video from 'lucide-react-native/icons/video';
import { useState, type ReactNode } from 'react';

import { Button } from '@/components/controls/Button';
import { Section } from '@/components/layout/Section';
import { ListGroup } from '@/components/lists/ListGroup';
import { LinkListItem } from '@/components/lists/ListItem';
import type { ScoredItem } from '@/lib/content/schema';
import { canAccessContent } from '@/lib/practice/access';
import { useProfile } from '@/stores/hooks';

const COLLAPSED_ITEM_COUNT = 4;

const FORMAT_DETAILS = {
  spoken: { icon: MessagesSquare, label: 'spoken scene' },
  chat: { icon: MessageCircle, label: 'text messages' },
  photo: { icon: ImageIcon, label: 'picture' },
  video: { icon: Video, label: 'video' },
};

interface RelatedItemsProps {
  items: readonly ScoredItem[];
  onPractise: (itemId: string) => void;
}

export function RelatedItems({ items, onPractise }: RelatedItemsProps): ReactNode {
  const entitlement = useProfile((profile) => profile.entitlement);
  const [visibleCount, setVisibleCount] = useState(COLLAPSED_ITEM_COUNT);
  if (items.length === 0) return null;

  return (
    <Section icon={Target} iconColor="info" label="Related moments">
      <ListGroup>
        {items.slice(0, visibleCount).map((item) => {
          const { icon, label } =
            FORMAT_DETAILS[item.mediaType === 'none' ? item.scene.format : item.mediaType];
          const isLocked = !canAccessContent(item, entitlement);
          return (
            <LinkListItem
              key={item.id}
              icon={icon}
              hue={item.skill}
              title={item.title}
              caption={`Level ${item.level} · ${label}`}
              isLocked={isLocked}
              onPress={() => (isLocked ? router.navigate('/unlock') : onPractise(item.id))}
            />
          );
        })}
      </ListGroup>
      {items.length > visibleCount && (
        <Button
          variant="text"
          label={`Show all ${items.length}`}
          onPress={() => setVisibleCount(items.length)}
        />
      )}
    </Section>
  );
}
