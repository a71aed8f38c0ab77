import { clamp } from '../../utils/clamp';
import { FRAME_ASPECT_RATIO } from '../document/video-settings';
import { MIN_SIDE, type Layer } from './layout-schema';

export type Axis = 'x' | 'y';

/** An interval on one axis, in fractions of the frame or of a source. */
export interface Span {
  start: number;
  size: number;
}

export type Box = Record<Axis, Span>;

export function mapAxes<Value>(getValue: (axis: Axis) => Value): Record<Axis, Value> {
  return { x: getValue('x'), y: getValue('y') };
}

/** Four decimals are finer than a pixel at 1080p, and keep saved shows short. */
export function roundFraction(fraction: number): number {
  return Math.round(fraction * 10_000) / 10_000;
}

/** Limits the span's size, and then shifts it inside 0 to 1. */
function constrainSpan(span: Span): Span {
  const size = roundFraction(clamp(span.size, MIN_SIDE, 1));
  return { start: roundFraction(clamp(span.start, 0, 1 - size)), size };
}

export function getBox({ x, y, w, h }: Layer): Box {
  return { x: { start: x, size: w }, y: { start: y, size: h } };
}

/** Returns `layer` with `box`, kept inside the frame. */
export function setBox(layer: Layer, box: Box): Layer {
  const { x, y } = mapAxes((axis) => constrainSpan(box[axis]));
  return { ...layer, x: x.start, y: y.start, w: x.size, h: y.size };
}

export function getBoxAspectRatio({ w, h }: Layer): number {
  return (FRAME_ASPECT_RATIO * Math.max(w, MIN_SIDE)) / Math.max(h, MIN_SIDE);
}

function scaleSpan({ start, size }: Span, scale: number): Span {
  return { start: start + (size * (1 - scale)) / 2, size: size * scale };
}

/** Scales about the layer's centre and keeps its shape, as far as the frame allows. */
export function scaleLayer(layer: Layer, scale: number): Layer {
  const { w, h } = layer;
  const limitedScale = clamp(scale, MIN_SIDE / Math.min(w, h), 1 / Math.max(w, h));
  const box = getBox(layer);
  return setBox(
    layer,
    mapAxes((axis) => scaleSpan(box[axis], limitedScale)),
  );
}

/** Returns the part of the source that the layer shows, after its crop and the cover fit. */
export function getViewport(layer: Layer, sourceAspectRatio: number): Box {
  const x = { start: layer.cropL, size: 1 - layer.cropL - layer.cropR };
  const y = { start: layer.cropT, size: 1 - layer.cropT - layer.cropB };
  const excess = (sourceAspectRatio * x.size) / y.size / getBoxAspectRatio(layer);
  return excess > 1 ? { x: scaleSpan(x, 1 / excess), y } : { x, y: scaleSpan(y, excess) };
}

/** Returns `layer` cropped to `viewport`, kept inside the source. */
export function setViewport(layer: Layer, viewport: Box): Layer {
  const { x, y } = mapAxes((axis) => constrainSpan(viewport[axis]));
  const getEndCrop = ({ start, size }: Span): number =>
    Math.max(0, roundFraction(1 - start - size));
  return { ...layer, cropL: x.start, cropR: getEndCrop(x), cropT: y.start, cropB: getEndCrop(y) };
}
