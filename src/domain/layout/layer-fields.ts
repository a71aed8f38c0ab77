import { getBox, roundFraction, setBox } from './layer-geometry';
import { MAX_ROTATION_DEGREES, MIN_SIDE, type Layer } from './layout-schema';

/** A layer's numbers, which the operator reads in percent or, for a rotation, in degrees. */
export type LayerField = Exclude<keyof Layer, 'id' | 'sourceId'>;

export interface FieldRange {
  min: number;
  max: number;
}

const OPPOSITE_CROPS = { cropL: 'cropR', cropR: 'cropL', cropT: 'cropB', cropB: 'cropT' } as const;

export function isRotationField(field: LayerField): field is 'rotX' | 'rotY' {
  return field === 'rotX' || field === 'rotY';
}

export function getFieldUnit(field: LayerField): '°' | '%' {
  return isRotationField(field) ? '°' : '%';
}

function convertToPercent(fraction: number): number {
  return Math.max(0, Math.round(fraction * 1000) / 10);
}

export function getFieldValue(layer: Layer, field: LayerField): number {
  return isRotationField(field) ? layer[field] : convertToPercent(layer[field]);
}

export function getFieldRange(layer: Layer, field: LayerField): FieldRange {
  switch (field) {
    case 'x':
      return { min: 0, max: convertToPercent(1 - layer.w) };
    case 'y':
      return { min: 0, max: convertToPercent(1 - layer.h) };
    case 'w':
    case 'h':
      return { min: convertToPercent(MIN_SIDE), max: 100 };
    case 'opacity':
      return { min: 0, max: 100 };
    case 'rotX':
    case 'rotY':
      return { min: -MAX_ROTATION_DEGREES, max: MAX_ROTATION_DEGREES };
    default:
      return { min: 0, max: convertToPercent(1 - MIN_SIDE - layer[OPPOSITE_CROPS[field]]) };
  }
}

/** `value` must be in the field's range. A layer that grows past the frame is shifted back in. */
export function setFieldValue(layer: Layer, field: LayerField, value: number): Layer {
  const storedValue = isRotationField(field) ? Math.round(value) : roundFraction(value / 100);
  const changedLayer = { ...layer, [field]: storedValue };
  return setBox(changedLayer, getBox(changedLayer));
}
