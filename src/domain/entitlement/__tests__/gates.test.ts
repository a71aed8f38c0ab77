import { createColorSource } from '../../../../test/factories';
import { createId } from '../../../utils/create-id';
import type { Source } from '../../source/source-schema';
import {
  findEncoderRefusal,
  findInputRefusal,
  findVideoSettingsRefusal,
  getShowVideoSettings,
  isProOnlyInput,
  type Allowance,
  type InputKind,
} from '../gates';

const FREE: Allowance = { entitlement: 'free', runEntitlement: null, deviceClass: 'tablet' };
const PRO: Allowance = { ...FREE, entitlement: 'pro' };
const PRO_PHONE: Allowance = { ...PRO, deviceClass: 'phone' };

function createInputs(...kinds: InputKind[]) {
  return kinds.map((kind) => ({ id: createId(), name: kind, kind }) as Source);
}

describe('inputs', () => {
  it('allows a second input on Free, whatever other sources there are', () => {
    const sources = [...createInputs('ndi'), createColorSource(), createColorSource()];
    expect(findInputRefusal(sources, 'camera', FREE)).toBeNull();
  });

  it('counts both kinds towards the two inputs of Free', () => {
    expect(findInputRefusal(createInputs('ndi', 'camera'), 'ndi', FREE)).toEqual({
      type: 'needsPro',
      feature: 'inputs',
    });
  });

  it('refuses a fifth input of one kind on Pro', () => {
    expect(findInputRefusal(createInputs('ndi', 'ndi', 'ndi', 'ndi'), 'ndi', PRO)).toEqual({
      type: 'inputLimit',
      limit: 4,
    });
  });

  it('allows the other kind beside four of one kind', () => {
    expect(findInputRefusal(createInputs('ndi', 'ndi', 'ndi', 'ndi'), 'camera', PRO)).toBeNull();
  });

  it('marks the inputs after the second as Pro only', () => {
    const sources = [...createInputs('ndi', 'camera', 'ndi'), createColorSource()];
    expect(sources.map(({ id }) => isProOnlyInput(sources, id, FREE))).toEqual([
      false,
      false,
      true,
      false,
    ]);
  });

  it('keeps every input while an output that started on Pro runs', () => {
    const sources = createInputs('ndi', 'ndi', 'ndi');
    expect(isProOnlyInput(sources, sources[2].id, { ...FREE, runEntitlement: 'pro' })).toBe(false);
  });
});

describe('device limits', () => {
  it('refuses 50 fps on a phone', () => {
    expect(findVideoSettingsRefusal({ fps: 50 }, PRO_PHONE)).toEqual({
      type: 'frameRateLimit',
      limit: 30,
    });
  });

  it('allows 60 fps on a Free tablet', () => {
    expect(findVideoSettingsRefusal({ fps: 60 }, FREE)).toBeNull();
  });

  it.each([
    [25, 25],
    [50, 25],
    [60, 30],
  ] as const)('runs a %d fps show at %d fps on a phone', (fps, expectedFps) => {
    expect(getShowVideoSettings({ resolution: '1080p', fps }, PRO_PHONE).fps).toBe(expectedFps);
  });

  it.each([
    [PRO_PHONE, 2],
    [PRO, 5],
  ])('limits the encoders of %o to %d', (allowance, limit) => {
    expect(findEncoderRefusal(limit, allowance)).toBeNull();
    expect(findEncoderRefusal(limit + 1, allowance)).toEqual({ type: 'encoderLimit', limit });
  });
});
