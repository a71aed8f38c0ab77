import { Dimensions, Platform } from 'react-native';
import type { DeviceClass } from '../../domain/entitlement/gates';

/** Android's `sw600dp` qualifier, in density-independent pixels. */
const MIN_TABLET_SIDE = 600;

/** Classifies the hardware, so a tablet stays a tablet in a narrow window. */
export function getDeviceClass(): DeviceClass {
  const { width, height } = Dimensions.get('screen');
  const isTablet =
    Platform.OS === 'ios' ? Platform.isPad : Math.min(width, height) >= MIN_TABLET_SIDE;
  return isTablet ? 'tablet' : 'phone';
}
