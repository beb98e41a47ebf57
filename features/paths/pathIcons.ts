import Compass from 'lucide-react-native/icons/compass';
import DoorOpen from 'lucide-react-native/icons/door-open';
import Drama from 'lucide-react-native/icons/drama';
import Hand from 'lucide-react-native/icons/hand';
import Handshake from 'lucide-react-native/icons/handshake';
import Leaf from 'lucide-react-native/icons/leaf';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Quote from 'lucide-react-native/icons/quote';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shield from 'lucide-react-native/icons/shield';
import Users from 'lucide-react-native/icons/users';
import VenetianMask from 'lucide-react-native/icons/venetian-mask';

import type { IconComponent } from '@/components/graphics/Icon';
import type { PathIcon } from '@/lib/content/constants';

export const PATH_ICON_COMPONENTS: Record<PathIcon, IconComponent> = {
  'door-open': DoorOpen,
  quote: Quote,
  'venetian-mask': VenetianMask,
  users: Users,
  'message-circle': MessageCircle,
  drama: Drama,
  handshake: Handshake,
  shield: Shield,
  compass: Compass,
  leaf: Leaf,
  hand: Hand,
  'scan-face': ScanFace,
};
