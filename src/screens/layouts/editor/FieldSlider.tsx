import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import {
  getFieldRange,
  getFieldValue,
  setFieldValue,
  type LayerField,
} from '../../../domain/layout/layer-fields';
import { getAdjustableProps } from '../../../components/adjustable';
import type { Layer } from '../../../domain/layout/layout-schema';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { createId } from '../../../utils/create-id';
import { useChangeLayer } from './use-change-layer';

const THUMB_SIZE = 24;
const ACCESSIBILITY_STEP = 5;
/** A dragged value this near to 0 becomes 0. */
const ZERO_SNAP_DISTANCE = 2;
/** A vertical drag scrolls the inspector instead. */
const ACTIVE_OFFSET_X: [number, number] = [-3, 3];

interface FieldSliderProps {
  layer: Layer;
  field: LayerField;
}

/** Moves by dragging, never by jumping to a touch. The track is filled from 0 to the value. */
export function FieldSlider({ layer, field }: FieldSliderProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const changeLayer = useChangeLayer();
  const [size, onLayout] = useMeasuredSize();
  const { min, max } = getFieldRange(layer, field);
  const value = getFieldValue(layer, field);
  const pointsPerUnit = Math.max(1, size.width - THUMB_SIZE) / (max - min);
  const dragStart = useRef({ value, x: 0, gestureId: '' });

  function changeValue(newValue: number, gestureId?: string): void {
    changeLayer(setFieldValue(layer, field, clamp(Math.round(newValue), min, max)), gestureId);
  }

  const gesture = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetX(ACTIVE_OFFSET_X)
    .onBegin(({ x }) => {
      dragStart.current = { value, x, gestureId: createId() };
    })
    .onUpdate(({ x }) => {
      const start = dragStart.current;
      const draggedValue = start.value + (x - start.x) / pointsPerUnit;
      changeValue(Math.abs(draggedValue) < ZERO_SNAP_DISTANCE ? 0 : draggedValue, start.gestureId);
    });

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={t('layouts.editor.slider', { label: t(`layouts.fields.${field}`) })}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuenow={Math.round(value)}
        {...getAdjustableProps((direction) => changeValue(value + direction * ACCESSIBILITY_STEP))}
        onLayout={onLayout}
        style={tw('h-11 flex-1 justify-center')}
      >
        <View style={[tw('h-1.5 rounded-full bg-border'), { marginHorizontal: THUMB_SIZE / 2 }]}>
          <View
            style={[
              tw('h-1.5 rounded-full bg-accent'),
              {
                marginLeft: (Math.min(value, 0) - min) * pointsPerUnit,
                width: Math.abs(value) * pointsPerUnit,
              },
            ]}
          />
        </View>
        <View
          style={[
            tw('absolute rounded-full bg-key'),
            { left: (value - min) * pointsPerUnit, width: THUMB_SIZE, height: THUMB_SIZE },
          ]}
        />
      </View>
    </GestureDetector>
  );
}
