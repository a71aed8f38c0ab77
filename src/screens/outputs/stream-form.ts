import { validateName } from '../../components/overlay/NameSheet';
import type { FieldErrors } from '../../components/overlay/use-form';
import { normalizeName } from '../../domain/document/fields';
import {
  DEFAULT_SRT_LATENCY_MS,
  SRT_LATENCY_RANGE_MS,
  type StreamOutput,
} from '../../domain/output/output-schema';
import {
  findRtmpKeyError,
  findStreamUrlError,
  getStreamHost,
  getStreamKind,
  isValidPassphrase,
  normalizeStreamAddress,
  type StreamAddress,
} from '../../domain/output/stream-address';
import { i18n } from '../../i18n';
import { parseNumber } from '../../utils/parse-number';
import { formatBitrateInput, parseBitrateInput, validateBitrateInput } from './BitrateField';

export interface StreamFormValues extends StreamAddress {
  kind: StreamOutput['kind'];
  name: string;
  latency: string;
  bitrate: string;
}

export function createStreamFormValues(
  output: StreamOutput,
  address: StreamAddress,
): StreamFormValues {
  return {
    ...address,
    kind: output.kind,
    name: output.name,
    latency: String(output.kind === 'srt' ? output.latencyMs : DEFAULT_SRT_LATENCY_MS),
    bitrate: formatBitrateInput(output),
  };
}

function parseLatencyMs(text: string): number {
  return Math.round(parseNumber(text) ?? 0);
}

/** An empty address or key can be saved; Start asks for it. */
export function validateStreamForm(values: StreamFormValues): FieldErrors<StreamFormValues> {
  const { url, streamKey, passphrase } = normalizeStreamAddress(values);
  const urlError = url === '' ? null : findStreamUrlError(values.kind, values.url);
  const keyError = values.kind === 'rtmp' ? findRtmpKeyError(streamKey) : null;
  const errors: FieldErrors<StreamFormValues> = {
    name: validateName(values.name),
    url: urlError ? i18n.t(`outputs.errors.${urlError}`) : undefined,
    streamKey: keyError ? i18n.t(`outputs.errors.${keyError}`) : undefined,
    bitrate: validateBitrateInput(values.bitrate),
  };
  if (values.kind === 'srt') {
    const latencyMs = parseLatencyMs(values.latency);
    if (latencyMs < SRT_LATENCY_RANGE_MS.min || latencyMs > SRT_LATENCY_RANGE_MS.max) {
      errors.latency = i18n.t('outputs.errors.latencyRange', SRT_LATENCY_RANGE_MS);
    }
    if (!isValidPassphrase(passphrase)) {
      errors.passphrase = i18n.t('outputs.errors.invalidPassphrase');
    }
  }
  return errors;
}

export function buildStreamOutput(
  { id, matrixSource, isEnabled }: StreamOutput,
  { kind, name, url, latency, bitrate }: StreamFormValues,
): StreamOutput {
  const fields = {
    id,
    matrixSource,
    isEnabled,
    name: normalizeName(name),
    url,
    videoBitrateKbps: parseBitrateInput(bitrate),
  };
  return kind === 'srt'
    ? { ...fields, kind, latencyMs: parseLatencyMs(latency) }
    : { ...fields, kind };
}

/** A name that is still the protocol's default follows the protocol. */
export function applyKindChange(
  kind: StreamOutput['kind'],
  values: StreamFormValues,
): Partial<StreamFormValues> {
  const hasDefaultName = values.name === i18n.t(`outputs.kinds.${values.kind}`);
  return { kind, name: hasDefaultName ? i18n.t(`outputs.kinds.${kind}`) : values.name };
}

/** Returns the key or stream id that `url` itself holds, or an empty string. */
function getPastedKey(url: string): string {
  return normalizeStreamAddress({ url, streamKey: '', passphrase: '' }).streamKey;
}

/**
 * Returns the changes that follow from a new `url`. The protocol follows its scheme, and the saved
 * secrets are cleared when it names another host or brings a key of its own.
 */
export function applyUrlChange(
  url: string,
  values: StreamFormValues,
  saved: StreamAddress,
): Partial<StreamFormValues> {
  const savedHost = getStreamHost(saved.url);
  const isOtherDestination =
    (savedHost !== '' && getStreamHost(url) !== savedHost) ||
    getPastedKey(url) !== getPastedKey(saved.url);
  const keepSecret = (field: 'streamKey' | 'passphrase'): string =>
    isOtherDestination && values[field] === saved[field] ? '' : values[field];
  return {
    url,
    ...applyKindChange(getStreamKind(url) ?? values.kind, values),
    streamKey: keepSecret('streamKey'),
    passphrase: keepSecret('passphrase'),
  };
}
