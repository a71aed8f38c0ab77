import type { VideoSettings } from '../../domain/document/video-settings';
import {
  findEncoderRefusal,
  findInputRefusal,
  findVideoSettingsRefusal,
  type InputKind,
  type ProFeature,
  type Refusal,
} from '../../domain/entitlement/gates';
import { i18n } from '../../i18n';
import type { Stores } from '../../stores/create-stores';
import { UserError } from '../user-error';

/** Opens the subscription sheet above the current screen or sheet, with `feature` as its reason. */
export function offerSubscription(stores: Stores, feature: ProFeature): void {
  stores.account.setState({ subscriptionOffer: { feature } });
}

function describeRefusal(stores: Stores, refusal: Refusal): string {
  if (refusal.type === 'needsPro') {
    return i18n.t(`subscription.reasons.${refusal.feature}`);
  }
  const device = i18n.t(`subscription.devices.${stores.account.getState().deviceClass}`);
  return i18n.t(`subscription.limits.${refusal.type}`, { limit: refusal.limit, device });
}

function checkRefusal(stores: Stores, refusal: Refusal | null): boolean {
  if (refusal?.type === 'needsPro') {
    offerSubscription(stores, refusal.feature);
  } else if (refusal) {
    stores.toasts
      .getState()
      .showToast({ tone: 'warning', message: describeRefusal(stores, refusal) });
  }
  return refusal === null;
}

/**
 * Returns whether the open show may take another input of `kind`. If not, it has opened the
 * subscription sheet or shown "Input limit reached (4)".
 */
export function checkInputGate(stores: Stores, kind: InputKind): boolean {
  const sources = stores.document.getState().document?.sources ?? [];
  return checkRefusal(stores, findInputRefusal(sources, kind, stores.account.getState()));
}

/**
 * Returns whether the operator may choose the values in `changes`. If not, it has opened the
 * subscription sheet or named the device's limit.
 */
export function checkVideoSettingsGate(stores: Stores, changes: Partial<VideoSettings>): boolean {
  return checkRefusal(stores, findVideoSettingsRefusal(changes, stores.account.getState()));
}

/** Throws a `UserError` that names the limit if the device cannot run `encoderCount` encoders. */
export function assertEncoderCount(stores: Stores, encoderCount: number): void {
  const refusal = findEncoderRefusal(encoderCount, stores.account.getState());
  if (refusal) {
    throw new UserError(describeRefusal(stores, refusal));
  }
}
