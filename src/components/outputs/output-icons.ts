import Disc from 'lucide-react-native/icons/disc';
import Monitor from 'lucide-react-native/icons/monitor';
import Network from 'lucide-react-native/icons/network';
import RadioTower from 'lucide-react-native/icons/radio-tower';
import SatelliteDish from 'lucide-react-native/icons/satellite-dish';
import type { OutputKind } from '../../domain/output/output-schema';
import type { IconComponent } from '../Icon';

export const OUTPUT_ICONS: Record<OutputKind, IconComponent> = {
  rtmp: RadioTower,
  srt: SatelliteDish,
  record: Disc,
  ndi: Network,
  hdmi: Monitor,
};
