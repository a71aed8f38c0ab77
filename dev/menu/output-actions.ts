import { simulatedDisplayAttachment } from '../stand-ins/browser-external-display';
import { simulatedOnline } from '../stand-ins/browser-network';
import { simulatedFreeByteCount } from '../stand-ins/simulated-disk';
import {
  simulatedCongestion,
  simulatedOverheating,
  simulatedOverload,
} from '../stand-ins/simulated-health';
import type { MenuAction } from './menu-actions';

export const OUTPUT_MENU_SECTIONS: Record<string, MenuAction[]> = {
  Network: [
    { label: 'Cut network', run: () => simulatedOnline.setValue(false) },
    { label: 'Restore network', run: () => simulatedOnline.setValue(true) },
    { label: 'Slow link', run: () => simulatedCongestion.setValue(0.8) },
    { label: 'Fast link', run: () => simulatedCongestion.setValue(0) },
  ],
  Load: [
    { label: 'Overload engine', run: () => simulatedOverload.setValue(true) },
    { label: 'Normal load', run: () => simulatedOverload.setValue(false) },
    { label: 'Overheat device', run: () => simulatedOverheating.setValue(true) },
    { label: 'Normal temperature', run: () => simulatedOverheating.setValue(false) },
  ],
  Disk: [
    { label: '800 MB free', run: () => simulatedFreeByteCount.setValue(800e6) },
    { label: '150 MB free', run: () => simulatedFreeByteCount.setValue(150e6) },
    { label: 'Real free space', run: () => simulatedFreeByteCount.setValue(null) },
  ],
  HDMI: [
    { label: 'Plug in display', run: () => simulatedDisplayAttachment.setValue(true) },
    { label: 'Unplug display', run: () => simulatedDisplayAttachment.setValue(false) },
  ],
};
