export const DRAWING_WIDTH = 1920;
export const DRAWING_HEIGHT = 1080;

export type TitleFont = 'regular' | 'semibold';

export interface RectShape {
  type: 'rect';
  x: number;
  y: number;
  width: number;
  height: number;
  /** Clockwise from the top left. */
  radii: readonly [number, number, number, number];
  color: string;
  opacity?: number;
}

export interface CircleShape {
  type: 'circle';
  x: number;
  y: number;
  radius: number;
  color: string;
  opacity?: number;
}

export type TextDirection = 'ltr' | 'rtl';

/** One line whose `alignment` edge is at `x`, with its baseline at `y`. */
export interface TextShape {
  type: 'text';
  x: number;
  y: number;
  text: string;
  alignment: 'left' | 'right';
  /** The base direction of the whole text that this line belongs to. */
  direction: TextDirection;
  font: TitleFont;
  fontSize: number;
  color: string;
  opacity?: number;
}

export type Shape = RectShape | CircleShape | TextShape;

/** A picture of `DRAWING_WIDTH` by `DRAWING_HEIGHT`, as data. */
export interface Drawing {
  /** A gradient from the top left to the bottom right. Without it the picture is transparent. */
  backgroundColors?: readonly [string, string];
  /** From back to front. */
  shapes: Shape[];
}
