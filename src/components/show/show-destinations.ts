import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import Video from 'lucide-react-native/icons/video';

/** The screens that the top bar leads to, in its order. */
export const SHOW_DESTINATIONS = [
  { name: 'Sources', labelKey: 'sources.title', icon: Video },
  { name: 'Layouts', labelKey: 'layouts.title', icon: LayoutTemplate },
  { name: 'Outputs', labelKey: 'outputs.title', icon: RadioTower },
] as const;
