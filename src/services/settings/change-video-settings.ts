import type { VideoSettings } from '../../domain/document/video-settings';
import type { Stores } from '../../stores/create-stores';
import { hasActiveOutput } from '../../stores/output-store';
import { checkVideoSettingsGate } from '../account/gate-checks';

/** Changes the open show's format or, outside a show, the default for new shows. */
export function changeVideoSettings(stores: Stores, changes: Partial<VideoSettings>): void {
  if (hasActiveOutput(stores.outputs.getState()) || !checkVideoSettingsGate(stores, changes)) {
    return;
  }
  const { document, editDocument } = stores.document.getState();
  if (document) {
    editDocument((draft) => Object.assign(draft, changes));
  } else {
    stores.preferences.setState(({ defaultVideoSettings }) => ({
      defaultVideoSettings: { ...defaultVideoSettings, ...changes },
    }));
  }
}
