import { headphones, setUsbPlugged } from '../stand-ins/simulated-audio-devices';
import type { MenuAction } from './menu-actions';

export const AUDIO_ACTIONS: MenuAction[] = [
  { label: 'Plug in USB audio', run: () => setUsbPlugged(true) },
  { label: 'Unplug USB audio', run: () => setUsbPlugged(false) },
  { label: 'Plug in headphones', run: () => headphones.setValue(true) },
  { label: 'Unplug headphones', run: () => headphones.setValue(false) },
];
