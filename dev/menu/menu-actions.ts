import type { AppRuntime } from '../../src/services/create-app-runtime';
import { addWipeClip } from '../sample-show/add-wipe-clip';
import { fillShow } from '../sample-show/fill-show';
import { loadSampleShow } from '../sample-show/load-sample-show';
import { AUDIO_ACTIONS } from './audio-actions';
import { NDI_ACTIONS } from './ndi-actions';
import { OUTPUT_MENU_SECTIONS } from './output-actions';
import { PERMISSION_ACTIONS } from './permission-actions';
import { PHONE_ACTIONS } from './phone-actions';
import { STORE_ACTIONS } from './store-actions';

export interface MenuAction {
  label: string;
  run(runtime: AppRuntime): unknown;
}

/** What a desk cannot do, by section. Browser tests use the same buttons. */
export const MENU_SECTIONS: Record<string, MenuAction[]> = {
  Show: [
    { label: 'Load sample show', run: loadSampleShow },
    { label: 'Add wipe clip', run: addWipeClip },
    { label: 'Fill show to its limits', run: fillShow },
  ],
  Phones: PHONE_ACTIONS,
  Audio: AUDIO_ACTIONS,
  NDI: NDI_ACTIONS,
  Permissions: PERMISSION_ACTIONS,
  'App store': STORE_ACTIONS,
  Tier: [
    { label: 'Free', run: ({ stores }) => stores.account.setState({ entitlement: 'free' }) },
    { label: 'Pro', run: ({ stores }) => stores.account.setState({ entitlement: 'pro' }) },
  ],
  ...OUTPUT_MENU_SECTIONS,
};
