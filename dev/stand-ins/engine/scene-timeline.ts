import type { Scene } from '../../../src/domain/engine/scene-protocol';
import { clamp } from '../../../src/utils/clamp';
import type { StandInContext } from './stand-in-context';

/** The scene with its animated values. The timeline mutates it. */
export interface SceneState {
  scene: Scene | null;
  transitionPosition: number;
  fadeAmount: number;
}

export function startSceneTimeline({ onCommand, onFrame, emitEvent }: StandInContext): SceneState {
  const state: SceneState = { scene: null, transitionPosition: 0, fadeAmount: 0 };
  let transitionStartMs = 0;
  let lastFrameMs = performance.now();

  onCommand('setScene', ({ scene }) => {
    if (scene.transition?.id !== state.scene?.transition?.id) {
      state.transitionPosition = scene.transition?.startPosition ?? 0;
      transitionStartMs = performance.now();
    }
    state.scene = scene;
  });
  onCommand('setTransitionPosition', ({ position }) => (state.transitionPosition = position));

  onFrame(() => {
    const nowMs = performance.now();
    const { transition, fadeToBlack } = state.scene ?? {};
    if (transition?.durationMs && state.transitionPosition < 1) {
      const progress = (nowMs - transitionStartMs) / transition.durationMs;
      state.transitionPosition = Math.min(
        1,
        transition.startPosition + (1 - transition.startPosition) * progress,
      );
      if (state.transitionPosition === 1) {
        emitEvent({ type: 'transitionComplete', transitionId: transition.id });
      }
    }
    if (fadeToBlack) {
      const step = (nowMs - lastFrameMs) / fadeToBlack.durationMs;
      state.fadeAmount = clamp(state.fadeAmount + (fadeToBlack.isActive ? step : -step), 0, 1);
    }
    lastFrameMs = nowMs;
  });
  return state;
}
