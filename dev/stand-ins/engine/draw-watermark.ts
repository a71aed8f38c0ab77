/** Draws the wordmark where the engine does, in pixels of a 1920x1080 frame. */
export function drawWatermark(context: CanvasRenderingContext2D): void {
  context.save();
  context.setTransform(context.canvas.width / 1920, 0, 0, context.canvas.height / 1080, 0, 0);
  context.font = '42px Geist-SemiBold, sans-serif';
  context.textAlign = 'right';
  context.fillStyle = 'rgb(255 255 255 / 0.85)';
  context.fillText('Takedeck', 1860, 1028);
  context.restore();
}
