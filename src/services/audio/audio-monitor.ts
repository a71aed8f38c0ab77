import { getChannel } from '../../domain/audio/channel-assignment';
import { isMonitorAudible } from '../../stores/audio-store';
import type { ServiceContext } from '../service-context';

type MonitorMode = 'off' | 'headphones' | 'speaker';

/** Plays the monitor bus in a show. The speaker and solos never outlast their show. */
export function startAudioMonitor({ platform: { audioDevices }, stores }: ServiceContext): void {
  let currentMode: MonitorMode = 'off';

  function getMode(): MonitorMode {
    const state = stores.audio.getState();
    if (!stores.document.getState().document || !isMonitorAudible(state)) {
      return 'off';
    }
    return state.isSpeakerOn ? 'speaker' : 'headphones';
  }

  function updateMonitor(): void {
    const mode = getMode();
    if (mode === currentMode) {
      return;
    }
    currentMode = mode;
    if (mode === 'off') {
      audioDevices.stopMonitor();
    } else {
      audioDevices.startMonitor(mode === 'speaker');
    }
  }

  stores.audio.setState({ hasHeadphones: audioDevices.hasHeadphones() });
  audioDevices.subscribeToHeadphones((hasHeadphones) => stores.audio.setState({ hasHeadphones }));
  stores.audio.subscribe(updateMonitor);
  stores.document.subscribe(({ document }, previous) => {
    if (document?.id !== previous.document?.id) {
      stores.audio.setState({ isSpeakerOn: false, soloIndices: [] });
    } else if (document) {
      const { soloIndices } = stores.audio.getState();
      const usedIndices = soloIndices.filter((index) => getChannel(document.audio, index).inputRef);
      if (usedIndices.length < soloIndices.length) {
        stores.audio.setState({ soloIndices: usedIndices });
      }
    }
  });
}
