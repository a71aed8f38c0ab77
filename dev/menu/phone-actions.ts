import { simulatedCameraInterruption } from '../stand-ins/simulated-camera';
import type { MenuAction } from './menu-actions';

let phoneCount = 0;

function openPhoneWindow(): void {
  open(`/?device=phone-${++phoneCount}`, '_blank', 'popup,width=844,height=390');
}

export const PHONE_ACTIONS: MenuAction[] = [
  { label: 'Open a phone', run: openPhoneWindow },
  { label: 'Interrupt this camera', run: () => simulatedCameraInterruption.setValue(true) },
  { label: 'Resume this camera', run: () => simulatedCameraInterruption.setValue(false) },
];
