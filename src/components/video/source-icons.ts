import Cctv from 'lucide-react-native/icons/cctv';
import Film from 'lucide-react-native/icons/film';
import Globe from 'lucide-react-native/icons/globe';
import Image from 'lucide-react-native/icons/image';
import Palette from 'lucide-react-native/icons/palette';
import Smartphone from 'lucide-react-native/icons/smartphone';
import Type from 'lucide-react-native/icons/type';
import type { SourceKind } from '../../domain/source/source-schema';
import type { IconComponent } from '../Icon';

export const SOURCE_ICONS: Record<SourceKind, IconComponent> = {
  color: Palette,
  image: Image,
  media: Film,
  title: Type,
  web: Globe,
  ndi: Cctv,
  camera: Smartphone,
};
