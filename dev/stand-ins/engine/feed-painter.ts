import type { DrawItem, FeedId, SceneTransition } from '../../../src/domain/engine/scene-protocol';
import { createFullFrameItem } from '../../../src/domain/scene/draw-items';
import { drawItem } from './draw-item';
import { drawTransition } from './draw-transition';
import { drawWatermark } from './draw-watermark';
import type { SceneState } from './scene-timeline';
import type { FindSource } from './source-registry';
import { createCanvasContext } from './stand-in-context';
import type { Picture } from './stand-in-source';

const OUTPUT_PREFIX = 'output:';

interface FeedPlan {
  base: DrawItem[];
  incoming: DrawItem[];
  transition: (SceneTransition & { position: number }) | null;
  overlays: DrawItem[];
  fadeAmount: number;
  hasWatermark: boolean;
}

function planFeed({ scene, transitionPosition, fadeAmount }: SceneState, viewId: FeedId): FeedPlan {
  const isOutput = viewId.startsWith(OUTPUT_PREFIX);
  const feed = isOutput ? viewId.slice(OUTPUT_PREFIX.length) : viewId;
  const hasWatermark = Boolean(scene?.hasWatermark) && (isOutput || feed === 'program');
  const getItems = (compositionId = ''): DrawItem[] => scene?.compositions[compositionId] ?? [];
  if (!scene || (feed !== 'program' && feed !== 'cleanProgram')) {
    return {
      base: getItems(feed === 'preview' ? scene?.previewId : feed),
      incoming: [],
      transition: null,
      overlays: [],
      fadeAmount: 0,
      hasWatermark,
    };
  }
  return {
    base: getItems(scene.transition?.fromId ?? scene.programId),
    incoming: getItems(scene.transition?.toId),
    transition: scene.transition && { ...scene.transition, position: transitionPosition },
    overlays: feed === 'program' && scene.downstreamKey ? [scene.downstreamKey] : [],
    fadeAmount,
    hasWatermark,
  };
}

function fillBlack(context: CanvasRenderingContext2D, opacity: number): void {
  context.setTransform(context.canvas.width, 0, 0, context.canvas.height, 0, 0);
  context.fillStyle = `rgb(0 0 0 / ${opacity})`;
  context.fillRect(0, 0, 1, 1);
}

/** Returns a function that paints `feed` on `context` if it has changed since the last call. */
export function createFeedPainter(
  state: SceneState,
  findSource: FindSource,
  feed: FeedId,
  context: CanvasRenderingContext2D,
): () => void {
  const incomingContext = createCanvasContext(context.canvas.width, context.canvas.height);
  let paintedRevision = '';

  function drawItems(target: CanvasRenderingContext2D, items: DrawItem[]): void {
    for (const item of items) {
      const picture = findSource(item.sourceId)?.getPicture();
      if (picture) {
        drawItem(target, item, picture);
      }
    }
  }

  function findWipePicture({ transition }: FeedPlan): Picture | null | undefined {
    return transition?.type === 'videoWipe' && transition.position < 1
      ? findSource(transition.wipeSourceId ?? '')?.getWipePicture?.(transition.position)
      : null;
  }

  return () => {
    const plan = planFeed(state, feed);
    const wipePicture = findWipePicture(plan);
    const items = [...plan.base, ...plan.incoming, ...plan.overlays];
    const revision = JSON.stringify([
      plan,
      wipePicture?.revision,
      items.map(({ sourceId }) => findSource(sourceId)?.getPicture()?.revision),
    ]);
    if (revision === paintedRevision) {
      return;
    }
    paintedRevision = revision;
    fillBlack(context, 1);
    drawItems(context, plan.base);
    if (plan.transition) {
      fillBlack(incomingContext, 1);
      drawItems(incomingContext, plan.incoming);
      drawTransition(
        context,
        incomingContext.canvas,
        plan.transition.type,
        plan.transition.position,
      );
    }
    if (wipePicture) {
      drawItem(context, { ...createFullFrameItem(''), fit: 'cover' }, wipePicture);
    }
    drawItems(context, plan.overlays);
    fillBlack(context, plan.fadeAmount);
    if (plan.hasWatermark) {
      drawWatermark(context);
    }
  };
}
