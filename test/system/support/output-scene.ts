import type { EngineCommand } from '../../../src/domain/engine/protocol';
import type { DrawItem } from '../../../src/domain/engine/scene-protocol';

export const FRAME_RATE = 30;

function createFullFrameItem(sourceId: string): DrawItem {
  return {
    sourceId,
    transform: [1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1, 0, 0, 0, 0, 1],
    boxAspectRatio: 16 / 9,
    crop: { left: 0, right: 0, top: 0, bottom: 0 },
    fit: 'contain',
    opacity: 1,
  };
}

/** Returns the commands that put a looping clip on Program and white on Preview. */
export function createClipSceneCommands(clipPath: string, height: number): EngineCommand[] {
  return [
    { type: 'setFormat', format: { width: (height * 16) / 9, height, frameRate: FRAME_RATE } },
    {
      type: 'setSources',
      sources: [
        { id: 'clip', kind: 'media', path: clipPath, loop: true },
        { id: 'white', kind: 'color', colorA: '#FFFFFF', colorB: null, gradientAngle: 0 },
      ],
    },
    {
      type: 'setScene',
      scene: {
        compositions: {
          clip: [createFullFrameItem('clip')],
          white: [createFullFrameItem('white')],
        },
        programId: 'clip',
        previewId: 'white',
        downstreamKey: null,
        hasWatermark: false,
        fadeToBlack: { isActive: false, durationMs: 1000 },
        transition: null,
      },
    },
    { type: 'controlMedia', sourceId: 'clip', action: 'play' },
  ];
}
