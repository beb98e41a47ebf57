import AudioLines from 'lucide-react-native/icons/audio-lines';
import Handshake from 'lucide-react-native/icons/handshake';
import Layers from 'lucide-react-native/icons/layers';
import ScanFace from 'lucide-react-native/icons/scan-face';
import Shield from 'lucide-react-native/icons/shield';
import Speech from 'lucide-react-native/icons/speech';
import Users from 'lucide-react-native/icons/users';

import type { Level, Skill } from '@/lib/content/constants';

import type { IconComponent } from './graphics/Icon';

interface SkillDetails {
  name: string;
  shortName: string;
  description: string;
  icon: IconComponent;
}

/** A skill's hue is the colour token with the skill's name. */
export const SKILL_DETAILS: Record<Skill, SkillDetails> = {
  tone: {
    name: 'Tone and wording',
    shortName: 'Tone',
    description: 'How a thing is said changes what it means.',
    icon: AudioLines,
  },
  bodyCues: {
    name: 'Facial and body cues',
    shortName: 'Face and body',
    description: 'What a face or a posture shows, and when it shows nothing.',
    icon: ScanFace,
  },
  subtext: {
    name: 'Subtext and indirectness',
    shortName: 'Subtext',
    description: 'What people mean but don’t say outright.',
    icon: Layers,
  },
  groupDynamics: {
    name: 'Group dynamics',
    shortName: 'Groups',
    description: 'Whose turn it is, who is included and how the room feels.',
    icon: Users,
  },
  conflict: {
    name: 'Conflict and repair',
    shortName: 'Conflict',
    description: 'How arguments start, and how people make up.',
    icon: Handshake,
  },
  outLoudPractice: {
    name: 'Out-loud practice',
    shortName: 'Out loud',
    description: 'Choosing the words that do what you want.',
    icon: Speech,
  },
  pressure: {
    name: 'Pressure and deception',
    shortName: 'Pressure',
    description: 'Telling a fair request from a push or a trick.',
    icon: Shield,
  },
};

export const LEVEL_DETAILS: Record<Level, { name: string; caption: string }> = {
  1: { name: 'Notice', caption: 'Spot that there is a signal' },
  2: { name: 'Translate', caption: 'Put it into plain words' },
  3: { name: 'Use context', caption: 'Let the situation decide' },
  4: { name: 'Compare', caption: 'See what changed from usual' },
  5: { name: 'Track', caption: 'Follow who knows what' },
  6: { name: 'Weigh', caption: 'Judge cues that disagree' },
};
