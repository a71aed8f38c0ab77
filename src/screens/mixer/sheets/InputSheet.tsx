import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { getInputIcon, getInputName } from '../../../components/audio/input-names';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { ListRow, type ListRowProps } from '../../../components/ListRow';
import { Notice } from '../../../components/Notice';
import { useOverlayControls } from '../../../components/overlay/overlay-context';
import { Sheet } from '../../../components/overlay/Sheet';
import { SectionLabel } from '../../../components/Text';
import { getChannel, hasSound } from '../../../domain/audio/channel-assignment';
import {
  formatInputRef,
  listDeviceInputs,
  MICROPHONE_ID,
  parseInputRef,
} from '../../../domain/audio/device-input';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { hasActiveOutput } from '../../../stores/output-store';
import { useTheme } from '../../../theme/theme';

type ChoiceProps = Pick<ListRowProps, 'role' | 'aria-checked' | 'onPress'>;

export function InputSheet({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { closeOverlay } = useOverlayControls();
  const { mixer } = useRuntime().services;
  const document = useShow((show) => show);
  const devices = useAppStore('audio', (state) => state.devices);
  const isOutputRunning = useAppStore('outputs', hasActiveOutput);
  const currentRef = getChannel(document.audio, index).inputRef;
  const usbDevices = devices.filter(({ id }) => id !== MICROPHONE_ID);
  const microphoneInputs = devices
    .filter(({ id }) => id === MICROPHONE_ID)
    .flatMap(listDeviceInputs);
  const rowRefs = [
    ...document.sources.filter(hasSound).map(({ id }) => id),
    ...microphoneInputs.map(formatInputRef),
  ];

  function getChoiceProps(inputRef: string | null): ChoiceProps {
    return {
      role: 'radio',
      'aria-checked': inputRef === currentRef,
      onPress() {
        closeOverlay();
        mixer.setChannelInput(index, inputRef);
      },
    };
  }

  function describeInput(inputRef: string | null): string | undefined {
    if (inputRef === null) {
      return t('mixer.inputs.noneHint');
    }
    if (parseInputRef(inputRef)?.deviceId === MICROPHONE_ID) {
      return t(
        usbDevices.length > 0
          ? 'mixer.inputs.microphoneWithUsbHint'
          : 'mixer.inputs.microphoneHint',
      );
    }
    const other = document.audio.channels.find(
      (channel) => channel.inputRef === inputRef && channel.index !== index,
    );
    return other && t('mixer.inputs.inUse', { index: other.index });
  }

  return (
    <Sheet title={t('mixer.inputs.title', { index })}>
      {isOutputRunning && <Notice tone="warning" message={t('mixer.inputs.arrivesMuted')} />}
      {usbDevices.map((device) => (
        <View key={device.id} style={tw('gap-2')}>
          <SectionLabel>{device.name}</SectionLabel>
          <View style={tw('-m-1 flex-row flex-wrap')}>
            {listDeviceInputs(device).map((input) => {
              const inputRef = formatInputRef(input);
              return (
                <View
                  key={inputRef}
                  style={tw('p-1', input.channels.length === 2 ? 'w-1/2' : 'w-1/4')}
                >
                  <Button
                    {...getChoiceProps(inputRef)}
                    label={getInputName(document, inputRef)}
                    accessibilityHint={describeInput(inputRef)}
                    variant={inputRef === currentRef ? 'selected' : 'secondary'}
                    classes="px-1"
                  />
                </View>
              );
            })}
          </View>
        </View>
      ))}
      <View>
        {(currentRef === null ? rowRefs : [...rowRefs, null]).map((inputRef) => (
          <ListRow
            key={String(inputRef)}
            {...getChoiceProps(inputRef)}
            icon={getInputIcon(document, inputRef)}
            title={getInputName(document, inputRef)}
            subtitle={describeInput(inputRef)}
            accessory={inputRef === currentRef && <Icon icon={Check} color="accent" />}
          />
        ))}
      </View>
      {usbDevices.length === 0 && <Notice tone="accent" message={t('mixer.inputs.noUsb')} />}
    </Sheet>
  );
}
