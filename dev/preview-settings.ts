import { createId } from '../src/utils/create-id';

declare const PREVIEW_SETTINGS: { dataDirectory: string; apiUrl: string; usesRealEngine: boolean };

const query = new URLSearchParams(location.search);
localStorage.deviceId ??= createId();

/** Each browser profile is one device. `?device=NAME` makes a tab another. */
export const deviceId: string = query.get('device') ?? localStorage.deviceId;
export const { dataDirectory, apiUrl } = PREVIEW_SETTINGS;
export const usesRealEngine = PREVIEW_SETTINGS.usesRealEngine || query.get('engine') === 'real';
