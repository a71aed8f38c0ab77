import fixture from '../../../../engine/tests/fixtures/equalizers.json';
import { buildEqualizer, getEqualizerResponseDb, type EqualizerGainsDb } from '../equalizer';

function getResponseDb(gainsDb: Partial<EqualizerGainsDb>, frequencyHz: number) {
  const equalizer = buildEqualizer({ low: 0, mid: 0, high: 0, ...gainsDb });
  return getEqualizerResponseDb(equalizer, frequencyHz);
}

it('builds identity filters for 0 dB', () => {
  const identity = { b0: 1, b1: 0, b2: 0, a1: 0, a2: 0 };
  expect(buildEqualizer({ low: 0, mid: 0, high: 0 })).toEqual({
    low: identity,
    mid: identity,
    high: identity,
  });
});

it.each([
  ['low', 0, 12],
  ['low', 120, 6],
  ['low', 24_000, 0],
  ['mid', 0, 0],
  ['mid', 1000, 12],
  ['mid', 24_000, 0],
  ['high', 0, 0],
  ['high', 8000, 6],
  ['high', 24_000, 12],
])('with %s at +12 dB, responds at %d Hz with %d dB', (band, frequencyHz, expectedDb) => {
  expect(getResponseDb({ [band]: 12 }, frequencyHz)).toBeCloseTo(expectedDb, 6);
});

it.each(['low', 'mid', 'high'])('mirrors a boost of %s with an equal cut', (band) => {
  for (const frequencyHz of [50, 300, 2000, 12_000]) {
    const boostDb = getResponseDb({ [band]: 7 }, frequencyHz);
    expect(getResponseDb({ [band]: -7 }, frequencyHz)).toBeCloseTo(-boostDb, 6);
  }
});

it('adds the responses of the bands', () => {
  const expectedDb = getResponseDb({ low: 9 }, 300) + getResponseDb({ mid: -5 }, 300);
  expect(getResponseDb({ low: 9, mid: -5 }, 300)).toBeCloseTo(expectedDb, 6);
});

it('builds stable filters over the whole gain range', () => {
  for (let gainDb = -12; gainDb <= 12; gainDb += 0.25) {
    const equalizer = buildEqualizer({ low: gainDb, mid: gainDb, high: gainDb });
    for (const { a1, a2 } of Object.values(equalizer)) {
      expect(a2).toBeLessThan(0.999);
      expect(Math.abs(a1)).toBeLessThan(1 + a2 - 1e-5);
    }
  }
});

it.each([12.1, -12.1, NaN, Infinity])('rejects a gain of %d dB', (gainDb) => {
  expect(() => getResponseDb({ mid: gainDb }, 1000)).toThrow(/mid must be within ±12 dB/);
});

describe.each(Object.entries(fixture.cases))('the engine fixture %s', (_name, fixtureCase) => {
  it('has the coefficients of its gains', () => {
    const { low, mid, high } = buildEqualizer(fixtureCase.gainsDb);
    const expected = fixtureCase.equalizer;
    expect([low, mid, high].flatMap(Object.values)).toEqual(
      [expected.low, expected.mid, expected.high]
        .flatMap(Object.values)
        .map((value) => expect.closeTo(value, 10)),
    );
  });

  it('has the response of its gains', () => {
    expect(
      fixture.frequenciesHz.map((frequencyHz) => getResponseDb(fixtureCase.gainsDb, frequencyHz)),
    ).toEqual(fixtureCase.responsesDb.map((responseDb) => expect.closeTo(responseDb, 2)));
  });
});
