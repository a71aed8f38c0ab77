import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { SOURCE_ICONS } from '../../../components/video/source-icons';
import { isNdiSource, splitSenderName } from '../../../domain/ndi/ndi-source';
import { useAppStore, useShow } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';

interface SenderRowProps {
  senderName: string;
  isSelected: boolean;
  /** Says that a source of the show already receives it. */
  usage: string | undefined;
  onSelect(senderName: string): void;
}

function SenderRow({ senderName, isSelected, usage, onSelect }: SenderRowProps): ReactElement {
  const { tw } = useTheme();
  const { deviceName, streamName } = splitSenderName(senderName);
  return (
    <Touchable
      role="radio"
      aria-label={senderName}
      aria-checked={isSelected}
      accessibilityHint={usage}
      onPress={() => onSelect(senderName)}
      classes={[
        'min-h-13 grow flex-row items-center gap-3 rounded-control border px-3 py-1',
        isSelected ? 'border-accent bg-accent-soft' : 'border-border',
      ]}
    >
      <Icon icon={SOURCE_ICONS.ndi} color="accent" size={20} />
      <View style={tw('flex-1')}>
        <Text font="medium" numberOfLines={2} classes="text-base">
          {streamName}
        </Text>
        {deviceName !== '' && (
          <Text numberOfLines={1} classes="text-muted">
            {deviceName}
          </Text>
        )}
      </View>
      {usage && (
        <View style={tw('rounded-full bg-control px-2.5 py-1')}>
          <Text font="semibold" classes="text-xs text-muted">
            {usage}
          </Text>
        </View>
      )}
      <View
        style={tw(
          'h-5 w-5 rounded-full',
          isSelected ? 'border-[6px] border-accent' : 'border border-muted',
        )}
      />
    </Touchable>
  );
}

interface SenderListProps {
  selectedName: string | null;
  /** The sender of the source that is being replaced. */
  currentName: string | undefined;
  onSelect(senderName: string): void;
}

export function SenderList({ selectedName, currentName, onSelect }: SenderListProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const senderNames = useAppStore('ndi', (state) => state.senderNames);
  const ndiSources = useShow(({ sources }) => sources).filter(isNdiSource);

  function describeUsage(senderName: string): string | undefined {
    if (senderName === currentName) {
      return t('ndi.current');
    }
    return ndiSources.some(({ ndiName }) => ndiName === senderName) ? t('ndi.inShow') : undefined;
  }

  return (
    <View role="radiogroup" aria-label={t('ndi.senders')} style={tw('-m-1 flex-row flex-wrap')}>
      {senderNames.map((senderName) => (
        <View key={senderName} style={tw('p-1', isPhone && !isLandscape ? 'w-full' : 'w-1/2')}>
          <SenderRow
            senderName={senderName}
            isSelected={senderName === selectedName}
            usage={describeUsage(senderName)}
            onSelect={onSelect}
          />
        </View>
      ))}
    </View>
  );
}
