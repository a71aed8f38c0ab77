import {
  hasNdiSdk,
  LECTERN_SENDER_NAME,
  SIMULATED_SENDERS,
  stoppedSenderNames,
  WIDE_SENDER_NAME,
} from '../stand-ins/simulated-ndi-network';
import type { MenuAction } from './menu-actions';

function createStopAction(label: string, senderNames: string[]): MenuAction {
  return {
    label,
    run: () => stoppedSenderNames.setValue([...stoppedSenderNames.getValue(), ...senderNames]),
  };
}

export const NDI_ACTIONS: MenuAction[] = [
  createStopAction('Stop sender Lectern', [LECTERN_SENDER_NAME]),
  createStopAction('Stop sender Wide', [WIDE_SENDER_NAME]),
  createStopAction(
    'Stop all senders',
    SIMULATED_SENDERS.map(({ name }) => name),
  ),
  { label: 'Restore senders', run: () => stoppedSenderNames.setValue([]) },
  { label: 'Remove the NDI SDK', run: () => hasNdiSdk.setValue(false) },
  { label: 'Restore the NDI SDK', run: () => hasNdiSdk.setValue(true) },
];
