import { findSrtLatencyMs } from '../srt-latency';
import {
  findStreamAddressError,
  findStreamUrlError,
  getPublicUrl,
  normalizeStreamAddress,
} from '../stream-address';
import { STREAM_PRESETS } from '../stream-presets';

function normalize(url: string, streamKey = '', passphrase = '') {
  return normalizeStreamAddress({ url, streamKey, passphrase });
}

describe('normalizeStreamAddress', () => {
  it('O4: trims the address and the key', () => {
    expect(normalize(' RTMP://host/app/ ', 'abc\n')).toMatchObject({
      url: 'rtmp://host/app',
      streamKey: 'abc',
    });
  });

  it.each([
    '"rtmp://host/app/abc"',
    '<rtmp://host/app/abc>',
    '“rtmp://host/app/abc”',
    '\u202artmp://host/app/\u200babc\u202c',
  ])('reads the pasted address %j', (url) => {
    expect(normalize(url)).toMatchObject({ url: 'rtmp://host/app', streamKey: 'abc' });
  });

  it('removes a zero-width space from a key', () => {
    expect(normalize('rtmp://host/app', 'abc-\u200bdef').streamKey).toBe('abc-def');
  });

  it('splits SRT parameters at an HTML-escaped ampersand', () => {
    expect(normalize('srt://host:9000?streamid=abc&amp;passphrase=0123456789')).toMatchObject({
      streamKey: 'abc',
      passphrase: '0123456789',
    });
  });

  it('O4: keeps a typed key with URL characters intact', () => {
    expect(normalize('rtmp://host/app', 'a?b&c/d+e%f').streamKey).toBe('a?b&c/d+e%f');
  });

  it('O4: moves a key with URL characters out of the address intact', () => {
    expect(normalize('rtmps://host:443/app/a?b&c/d+e%2F')).toMatchObject({
      url: 'rtmps://host:443/app',
      streamKey: 'a?b&c/d+e%2F',
    });
  });

  it('keeps a query that belongs to the application', () => {
    expect(normalize('rtmp://host/live2?backup=1/abc')).toMatchObject({
      url: 'rtmp://host/live2?backup=1',
      streamKey: 'abc',
    });
  });

  it('takes a longer path for the application when a key is typed too', () => {
    expect(normalize('rtmp://host/live/instance', 'abc')).toMatchObject({
      url: 'rtmp://host/live/instance',
      streamKey: 'abc',
    });
  });

  it.each(['#!::r=live/a,m=publish', '%23!%3A%3Ar%3Dlive%2Fa%2Cm%3Dpublish'])(
    'O4: moves the stream id %s and the passphrase out of an SRT address',
    (streamId) => {
      expect(normalize(`SRT://host:9000?streamid=${streamId}&Passphrase=100%+secret`)).toEqual({
        url: 'srt://host:9000',
        streamKey: '#!::r=live/a,m=publish',
        passphrase: '100%+secret',
      });
    },
  );
});

describe('getPublicUrl', () => {
  it.each(STREAM_PRESETS)('keeps the whole address of $name', ({ url }) => {
    expect(getPublicUrl(url)).toBe(url);
  });

  it('keeps an IPv6 host', () => {
    expect(getPublicUrl('rtmp://[::1]:1935/live')).toBe('rtmp://[::1]:1935/live');
  });
});

describe('findStreamAddressError', () => {
  it.each([
    ['rtmp', 'https://host/live', 'key', '', 'invalidRtmpUrl'],
    ['rtmp', 'srt://host:9000', 'key', '', 'invalidRtmpUrl'],
    ['rtmp', 'rtmp://host:99999/live', 'key', '', 'invalidRtmpUrl'],
    ['rtmp', 'rtmp://host', 'key', '', 'missingApplication'],
    ['rtmp', 'rtmp://host/live', ' ', '', 'missingKey'],
    ['rtmp', 'rtmp://host/live key', '', '', 'spaceInUrl'],
    ['rtmp', 'rtmp://host/live', 'Stream key: abc', '', 'spaceInKey'],
    ['rtmp', 'rtmp://host/live', 'rtmp://host/live/abc', '', 'urlInKey'],
    ['rtmp', 'rtmps://host/live', 'key', '', null],
    ['srt', 'rtmp://host/live', 'key', '', 'invalidSrtUrl'],
    ['srt', 'srt://host', 'key', '', 'missingPort'],
    ['srt', 'srt://host:9000', '', '', 'missingStreamId'],
    ['srt', 'srt://host:9000', 'key', 'too-short', 'invalidPassphrase'],
    ['srt', 'srt://host:9000', 'key', 'é'.repeat(40), 'invalidPassphrase'],
    ['srt', 'srt://host:9000', 'key', '', null],
  ] as const)(
    '%s %s with key "%s" and passphrase "%s" gives %s',
    (kind, url, key, passphrase, expected) => {
      expect(findStreamAddressError(kind, normalize(url, key, passphrase))).toBe(expected);
    },
  );
});

it('refuses the address of an SRT listener’s own side', () => {
  expect(findStreamUrlError('srt', 'srt://0.0.0.0:9000?mode=listener')).toBe('listenerMode');
});

it.each([
  ['srt://host:9000?latency=500', 500],
  ['srt://host:9000?latency=500000', 500],
  ['srt://host:9000', null],
])('reads the latency of %s as %s ms', (url, expected) => {
  expect(findSrtLatencyMs(url)).toBe(expected);
});
