import { MAX_GROUP_COUNT, type AudioChannel } from '../../domain/audio/audio-schema';
import { getChannel, setChannelInput } from '../../domain/audio/channel-assignment';
import {
  deleteGroup,
  findGroup,
  saveGroup,
  type GroupFields,
} from '../../domain/audio/group-edits';
import { i18n } from '../../i18n';
import { isMonitorAudible } from '../../stores/audio-store';
import { hasActiveOutput } from '../../stores/output-store';
import type { ServiceContext } from '../service-context';
import { UserError } from '../user-error';
import { startAudioCapture, type AudioCapture } from './audio-capture';
import { startAudioMonitor } from './audio-monitor';
import { startDeviceChannels } from './device-channels';
import { startLoudnessReset } from './loudness-reset';
import { startSilenceDetector } from './silence-detector';

export type ChannelChanges = Partial<Omit<AudioChannel, 'index' | 'inputRef'>>;

/** The operator's actions on the mixer, all of which the lock refuses. Channels count from 1. */
export interface MixerService extends AudioCapture {
  updateChannel(index: number, changes: ChannelChanges): void;
  /** Null frees the channel. */
  setChannelInput(index: number, inputRef: string | null): void;
  /** Throws a `UserError` if the show has no room for another group. */
  saveGroup(fields: GroupFields): void;
  deleteGroup(groupId: string): void;
  setGroupFader(groupId: string, faderDb: number | null): void;
  setMasterFader(faderDb: number | null): void;
  toggleSolo(index: number): void;
  clearSolos(): void;
  setSpeakerOn(isSpeakerOn: boolean): void;
  resetLoudness(): void;
}

/** Also starts following audio devices and the sound of live outputs. */
export function createMixerService(context: ServiceContext): MixerService {
  const { platform, stores } = context;
  const { editDocument, getEditableDocument } = stores.document.getState();
  const capture = startAudioCapture(context);
  startDeviceChannels(context);
  startAudioMonitor(context);
  startSilenceDetector(context);
  startLoudnessReset(context);

  function runUnlessLocked(action: () => void): void {
    if (getEditableDocument()) {
      action();
    }
  }

  function toggleSolo(index: number): void {
    const state = stores.audio.getState();
    if (state.soloIndices.includes(index)) {
      stores.audio.setState({ soloIndices: state.soloIndices.filter((other) => other !== index) });
      return;
    }
    stores.audio.setState({ soloIndices: [...state.soloIndices, index] });
    if (!isMonitorAudible(state)) {
      stores.toasts.getState().showToast({ tone: 'warning', message: i18n.t('mixer.soloUnheard') });
    }
  }

  return {
    ...capture,
    updateChannel: (index, changes) =>
      editDocument(({ audio }) => Object.assign(getChannel(audio, index), changes)),
    setChannelInput(index, inputRef) {
      const isOutputRunning = hasActiveOutput(stores.outputs.getState());
      editDocument((draft) => setChannelInput(draft, index, inputRef, { isOutputRunning }));
    },
    saveGroup: (fields) =>
      editDocument(({ audio }) => {
        if (!findGroup(audio, fields.id) && audio.groups.length >= MAX_GROUP_COUNT) {
          throw new UserError(i18n.t('mixer.groups.limit', { limit: MAX_GROUP_COUNT }));
        }
        saveGroup(audio, fields);
      }),
    deleteGroup: (groupId) => editDocument(({ audio }) => deleteGroup(audio, groupId)),
    setGroupFader: (groupId, faderDb) =>
      editDocument(({ audio }) => Object.assign(findGroup(audio, groupId) ?? {}, { faderDb })),
    setMasterFader: (faderDb) => editDocument(({ audio }) => (audio.masterFaderDb = faderDb)),
    toggleSolo: (index) => runUnlessLocked(() => toggleSolo(index)),
    clearSolos: () => runUnlessLocked(() => stores.audio.setState({ soloIndices: [] })),
    setSpeakerOn: (isSpeakerOn) => runUnlessLocked(() => stores.audio.setState({ isSpeakerOn })),
    resetLoudness: () =>
      runUnlessLocked(() => platform.engine.sendCommand({ type: 'resetLoudness' })),
  };
}
