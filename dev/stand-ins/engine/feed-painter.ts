import type { DrawItem, FeedId } from '../../../src/domain/engine/scene-protocol';
import { drawItem } from './draw-item';
import type { SceneState } from './scene-timeline';
import type { FindSource } from './source-registry';
import { createCanvasContext } from './stand-in-context';

interface FeedPlan {
  base: DrawItem[];
  incoming: DrawItem[];
  transitionPosition: number;
  overlays: DrawItem[];
  fadeAmount: number;
}

function planFeed({ scene, transitionPosition, fadeAmount }: SceneState, feed: FeedId): FeedPlan {
  const getItems = (compositionId = ''): DrawItem[] => scene?.compositions[compositionId] ?? [];
  if (!scene || (feed !== 'program' && feed !== 'cleanProgram')) {
    return {
      base: getItems(feed === 'preview' ? scene?.previewId : feed),
      incoming: [],
      transitionPosition: 0,
      overlays: [],
      fadeAmount: 0,
    };
  }
  return {
    base: getItems(scene.transition?.fromId ?? scene.programId),
    incoming: getItems(scene.transition?.toId),
    transitionPosition: scene.transition?.type === 'cut' ? 0 : transitionPosition,
    overlays: feed === 'program' && scene.downstreamKey ? [scene.downstreamKey] : [],
    fadeAmount,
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

  function drawIncoming(plan: FeedPlan): void {
    fillBlack(incomingContext, 1);
    drawItems(incomingContext, plan.incoming);
    context.save();
    context.globalAlpha = plan.transitionPosition;
    context.drawImage(incomingContext.canvas, 0, 0, 1, 1);
    context.restore();
  }

  return () => {
    const plan = planFeed(state, feed);
    const items = [...plan.base, ...plan.incoming, ...plan.overlays];
    const revision = JSON.stringify([
      plan,
      items.map(({ sourceId }) => findSource(sourceId)?.getPicture()?.revision),
    ]);
    if (revision === paintedRevision) {
      return;
    }
    paintedRevision = revision;
    fillBlack(context, 1);
    drawItems(context, plan.base);
    if (plan.transitionPosition > 0) {
      drawIncoming(plan);
    }
    drawItems(context, plan.overlays);
    fillBlack(context, plan.fadeAmount);
  };
}
