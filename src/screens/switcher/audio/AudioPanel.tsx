import SlidersVertical from 'lucide-react-native/icons/sliders-vertical';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ScrollView } from 'react-native-gesture-handler';
import { useShallow } from 'zustand/react/shallow';
import { Fader } from '../../../components/audio/Fader';
import { LevelText } from '../../../components/audio/LevelText';
import { ChannelMeter, MasterMeters } from '../../../components/audio/Meters';
import { MuteButton } from '../../../components/audio/MuteButton';
import { useChannel } from '../../../components/audio/use-channel';
import { IconButton } from '../../../components/Button';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { ShowDocument } from '../../../domain/document/document-schema';
import { useAppStore, useRuntime, useShow } from '../../../hooks/use-runtime';
import { useShowNavigation } from '../../../navigation/routes';
import { useTheme } from '../../../theme/theme';
import { PanelMessage } from '../panels/PanelMessage';

const ROW_CLASSES = 'flex-row items-center gap-1.5';
const NAME_CLASSES = 'h-11 w-19 justify-center rounded-control border border-transparent px-1.5';

function getUsedChannelIndices({ audio }: ShowDocument): number[] {
  return audio.channels.filter(({ inputRef }) => inputRef !== null).map(({ index }) => index);
}

function RowLabel({ children }: { children: string }): ReactElement {
  return (
    <Text font="semibold" numberOfLines={1}>
      {children}
    </Text>
  );
}

function ChannelRow({ index }: { index: number }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { services, stores } = useRuntime();
  const { channel, name, condition } = useChannel(index);
  const isSelected = useAppStore('selection', ({ channelIndex }) => channelIndex === index);
  return (
    <View style={tw(ROW_CLASSES)}>
      <MuteButton channel={channel} />
      <Touchable
        aria-label={t('mixer.namedChannel', { index, name })}
        aria-selected={isSelected}
        accessibilityHint={t('mixer.wheelHint')}
        onPress={() => stores.selection.getState().selectChannel(isSelected ? null : index)}
        classes={[NAME_CLASSES, isSelected && 'border-accent bg-accent-soft']}
      >
        <RowLabel>{name}</RowLabel>
        <LevelText levelDb={channel.faderDb} condition={condition} />
      </Touchable>
      <Fader
        isVertical={false}
        owner={t('mixer.channel', { index })}
        levelDb={channel.faderDb}
        onChange={(faderDb) => services.mixer.updateChannel(index, { faderDb })}
        meter={<ChannelMeter index={index} isVertical={false} />}
      />
    </View>
  );
}

function MasterRow(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const navigation = useShowNavigation();
  const { mixer } = useRuntime().services;
  const faderDb = useShow(({ audio }) => audio.masterFaderDb);
  return (
    <View style={tw(ROW_CLASSES, 'border-t border-border pt-1.5')}>
      <IconButton
        variant="secondary"
        icon={SlidersVertical}
        label={t('mixer.open')}
        onPress={() => navigation.navigate('Mixer')}
      />
      <View style={tw(NAME_CLASSES)}>
        <RowLabel>{t('mixer.master')}</RowLabel>
        <LevelText levelDb={faderDb} />
      </View>
      <Fader
        isVertical={false}
        owner={t('mixer.master')}
        levelDb={faderDb}
        onChange={mixer.setMasterFader}
        capColor="accent"
        meter={<MasterMeters isVertical={false} />}
      />
    </View>
  );
}

/** Mute and fader of each channel in use, above the master. */
export function AudioPanel(): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const channelIndices = useShow(useShallow(getUsedChannelIndices));
  return (
    <View style={tw('flex-1')}>
      {channelIndices.length === 0 ? (
        <View style={tw('flex-1 pb-1.5')}>
          <PanelMessage message={t('mixer.emptyPanel')} />
        </View>
      ) : (
        <ScrollView style={tw('flex-1')} contentContainerStyle={tw('gap-1 pb-1.5')}>
          {channelIndices.map((index) => (
            <ChannelRow key={index} index={index} />
          ))}
        </ScrollView>
      )}
      <MasterRow />
    </View>
  );
}
