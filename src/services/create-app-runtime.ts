import { i18n } from '../i18n';
import type { PlatformServices } from '../platform/platform-services';
import { createStores } from '../stores/create-stores';
import { createAccountService, type AccountService } from './account/account-service';
import {
  createSubscriptionService,
  type SubscriptionService,
} from './account/subscription-service';
import { createTokenRevoker } from './account/token-revoker';
import { startAllowanceTracking } from './account/track-allowance';
import { startKeyboardShortcuts } from './actions/keyboard-shortcuts';
import { createMixerService, type MixerService } from './audio/mixer-service';
import { createBackupLedger } from './backup/backup-ledger';
import { createBackupService, type BackupService } from './backup/backup-service';
import { createCameraModeService, type CameraModeService } from './camera-mode/camera-mode-service';
import { createPhoneService, type PhoneService } from './camera/phone-service';
import { startAudioSync } from './engine/audio-sync';
import { startEngineEventHandling } from './engine/engine-events';
import { startSceneSync } from './engine/scene-sync';
import { startSourceSync } from './engine/source-sync';
import { startTitleSync } from './graphics/title-sync';
import { startBlackSource } from './layout/black-source';
import { createLayoutService, type LayoutService } from './layout/layout-service';
import { createLibraryService, type LibraryService } from './library/library-service';
import { createShowService, type ShowService } from './library/show-service';
import { createNdiService, type NdiService } from './ndi/ndi-service';
import { startNdiSync } from './ndi/ndi-sync';
import { createPtzService, type PtzService } from './ndi/ptz-service';
import { startOnAirSync } from './output/on-air-sync';
import { createOutputService, type OutputService } from './output/output-service';
import type { ServiceContext } from './service-context';
import {
  createLocalNetworkService,
  type LocalNetworkService,
} from './source/local-network-service';
import { startPlayWhenTaken } from './source/play-when-taken';
import { createSourceService, type SourceService } from './source/source-service';

export interface Services {
  account: AccountService;
  backup: BackupService;
  cameraMode: CameraModeService;
  layouts: LayoutService;
  library: LibraryService;
  localNetwork: LocalNetworkService;
  mixer: MixerService;
  ndi: NdiService;
  outputs: OutputService;
  phones: PhoneService;
  ptz: PtzService;
  show: ShowService;
  sources: SourceService;
  subscription: SubscriptionService;
}

export interface AppRuntime extends ServiceContext {
  services: Services;
}

/** Builds the whole app except its screens. It lives as long as the process. */
export function createAppRuntime(platform: PlatformServices): AppRuntime {
  const context = { platform, stores: createStores(platform.keyValueStorage) };
  void i18n.changeLanguage(platform.languageTag);

  startAllowanceTracking(context);

  // Subscribers run in this order, so the engine learns of a source before any command names it.
  // PTZ is first, so that a camera is stopped before its source closes.
  const ptz = createPtzService(context);
  startSourceSync(context);
  startNdiSync(context);
  startBlackSource(context);
  startSceneSync(context);
  startAudioSync(context);
  startPlayWhenTaken(context);
  startEngineEventHandling(context);
  startTitleSync(context);
  startOnAirSync(context);
  startKeyboardShortcuts(context);

  const layouts = createLayoutService(context);
  const ledger = createBackupLedger(context);
  const revoker = createTokenRevoker(context);
  const library = createLibraryService(context, ledger, revoker);
  const localNetwork = createLocalNetworkService(context);
  const mixer = createMixerService(context);
  const outputs = createOutputService(context);
  const show = createShowService(context, library, outputs);
  const sources = createSourceService(context);
  const phones = createPhoneService(context, sources);
  const ndi = createNdiService(context, sources);
  const cameraMode = createCameraModeService(context, localNetwork);
  const account = createAccountService(context, revoker);
  const subscription = createSubscriptionService(context, account);
  const backup = createBackupService(context, { account, ledger, library });
  void account.loadSession();
  void library.loadLibrary();

  return {
    ...context,
    services: {
      account,
      backup,
      subscription,
      cameraMode,
      layouts,
      library,
      localNetwork,
      mixer,
      ndi,
      outputs,
      phones,
      ptz,
      show,
      sources,
    },
  };
}
