import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Blend from 'lucide-react-native/icons/blend';
import Eye from 'lucide-react-native/icons/eye';
import Layers2 from 'lucide-react-native/icons/layers-2';
import Lock from 'lucide-react-native/icons/lock';
import Moon from 'lucide-react-native/icons/moon';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import Scan from 'lucide-react-native/icons/scan';
import Scissors from 'lucide-react-native/icons/scissors';
import Shuffle from 'lucide-react-native/icons/shuffle';
import SkipBack from 'lucide-react-native/icons/skip-back';
import StepBack from 'lucide-react-native/icons/step-back';
import StepForward from 'lucide-react-native/icons/step-forward';
import type { WheelActionId } from '../domain/switcher/action-ids';
import type { IconComponent } from './Icon';

/** Kept apart from the action table, which also runs without React Native. */
export const ACTION_ICONS: Record<WheelActionId | 'toggleLock', IconComponent> = {
  togglePlayback: Play,
  toggleLoop: Repeat,
  goToStart: SkipBack,
  stepBackward: StepBack,
  stepForward: StepForward,
  toggleControlledBus: Eye,
  cut: Scissors,
  auto: Blend,
  toggleKey: Layers2,
  toggleFadeToBlack: Moon,
  nextTransition: Shuffle,
  previousTile: ArrowLeft,
  nextTile: ArrowRight,
  toggleSafeAreas: Scan,
  toggleLock: Lock,
};
