import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import Video from 'lucide-react-native/icons/video';

/** The screens that the top bar leads to, in its order. */
export const SHOW_DESTINATIONS = [
  { name: 'Sources', labelKey: 'sources.title', icon: Video },
  { name: 'Layouts', labelKey: 'layouts.title', icon: LayoutTemplate },
  { name: 'Mixer', labelKey: 'mixer.link', icon: SlidersVertical },
  { name: 'Outputs', labelKey: 'outputs.title', icon: RadioTower },
] as const;
