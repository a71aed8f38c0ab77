import isEqual from 'fast-deep-equal';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import {
  getFieldRange,
  getFieldValue,
  setFieldValue,
  type LayerField,
} from '../../../domain/layout/layer-fields';
import type { Layer } from '../../../domain/layout/layout-schema';
import { createId } from '../../../utils/create-id';
import { parseNumber } from '../../../utils/parse-number';
import { useChangeLayer } from './use-change-layer';

/** An empty field or a lone sign is on the way to a number, and is no error yet. */
const INCOMPLETE_NUMBER = /^\s*[-−]?\s*$/;

interface TypedEntry {
  field: LayerField;
  text: string;
  gestureId: string;
  /** The layer before the first keystroke. */
  baseLayer: Layer;
  resultLayer: Layer;
  errorMessage: string | undefined;
}

export interface LayerInput {
  errorMessage: string | undefined;
  getFieldProps(field: LayerField): {
    field: LayerField;
    text: string;
    isInvalid: boolean;
    onChangeText(text: string): void;
    onBlur(): void;
  };
}

/**
 * Applies typed numbers as they are typed, so that Save needs no blur first. Each keystroke starts
 * again from the layer before the first, so invalid text leaves nothing of its valid beginning.
 */
export function useLayerInput(layer: Layer): LayerInput {
  const { t } = useTranslation();
  const changeLayer = useChangeLayer();
  const [lastEntry, setLastEntry] = useState<TypedEntry | null>(null);
  // A drag, an undo or another selection outdates the typed text.
  const entry = isEqual(lastEntry?.resultLayer, layer) ? lastEntry : null;

  function typeText(field: LayerField, text: string): void {
    const { baseLayer, gestureId } =
      entry?.field === field ? entry : { baseLayer: layer, gestureId: createId() };
    const { min, max } = getFieldRange(baseLayer, field);
    const value = parseNumber(text.replace(/[%°]\s*$/, ''));
    const isValid = value !== null && value >= min && value <= max;
    const resultLayer = isValid ? setFieldValue(baseLayer, field, value) : baseLayer;
    const errorMessage =
      isValid || INCOMPLETE_NUMBER.test(text)
        ? undefined
        : t('layouts.editor.rangeError', { label: t(`layouts.fields.${field}`), min, max });
    changeLayer(resultLayer, gestureId);
    setLastEntry({ field, text, gestureId, baseLayer, resultLayer, errorMessage });
  }

  return {
    errorMessage: entry?.errorMessage,
    getFieldProps: (field) => ({
      field,
      text: entry?.field === field ? entry.text : String(getFieldValue(layer, field)),
      isInvalid: entry?.field === field && entry.errorMessage !== undefined,
      onChangeText: (text) => typeText(field, text),
      onBlur: () => setLastEntry(entry?.errorMessage ? entry : null),
    }),
  };
}
