import Mic from 'lucide-react-native/icons/mic';
import Usb from 'lucide-react-native/icons/usb';
import VolumeOff from 'lucide-react-native/icons/volume-off';
import { MICROPHONE_ID, parseInputRef } from '../../domain/audio/device-input';
import type { ShowDocument } from '../../domain/document/document-schema';
import { findSource } from '../../domain/source/source-edits';
import { i18n } from '../../i18n';
import type { IconComponent } from '../Icon';
import { SOURCE_ICONS } from '../video/source-icons';

/** Returns a source's name, or one such as "USB 1+2" for a device's input. */
export function getInputName(document: ShowDocument, inputRef: string | null): string {
  const input = parseInputRef(inputRef);
  if (!input) {
    return findSource(document, inputRef)?.name ?? i18n.t('mixer.inputs.none');
  }
  return input.deviceId === MICROPHONE_ID
    ? i18n.t('mixer.inputs.microphone')
    : i18n.t('mixer.inputs.usb', { numbers: input.channels.map((index) => index + 1).join('+') });
}

export function getInputIcon(document: ShowDocument, inputRef: string | null): IconComponent {
  const input = parseInputRef(inputRef);
  if (input) {
    return input.deviceId === MICROPHONE_ID ? Mic : Usb;
  }
  const source = findSource(document, inputRef);
  return source ? SOURCE_ICONS[source.kind] : VolumeOff;
}
