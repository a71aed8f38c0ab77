import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import {
  getFieldRange,
  getFieldUnit,
  getFieldValue,
  setFieldValue,
  type LayerField,
} from '../../../domain/layout/layer-fields';
import { getAdjustableProps } from '../../../components/adjustable';
import type { Layer } from '../../../domain/layout/layout-schema';
import { useDragGesture } from '../../../hooks/use-drag-gesture';
import { useMeasuredSize } from '../../../hooks/use-measured-size';
import { useTheme } from '../../../theme/theme';
import { clamp } from '../../../utils/clamp';
import { useChangeLayer } from './use-change-layer';

const THUMB_SIZE = 24;
const ACCESSIBILITY_STEP = 5;
/** A dragged value this near to 0 becomes 0. */
const ZERO_SNAP_DISTANCE = 2;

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
  const travel = Math.max(1, size.width - THUMB_SIZE);
  const pointsPerUnit = travel / (max - min);

  function changeValue(newValue: number, gestureId?: string): void {
    changeLayer(setFieldValue(layer, field, clamp(Math.round(newValue), min, max)), gestureId);
  }

  const [gesture, isTouched] = useDragGesture({
    isVertical: false,
    position: (value - min) / (max - min),
    travel,
    onMove(position, gestureId) {
      const draggedValue = min + position * (max - min);
      changeValue(Math.abs(draggedValue) < ZERO_SNAP_DISTANCE ? 0 : draggedValue, gestureId);
    },
  });

  return (
    <GestureDetector gesture={gesture} touchAction="pan-y">
      <View
        aria-label={t('layouts.editor.slider', { label: t(`layouts.fields.${field}`) })}
        aria-valuetext={`${Math.round(value)}${getFieldUnit(field)}`}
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
            tw('absolute rounded-full bg-key', isTouched && 'border-2 border-accent'),
            { left: (value - min) * pointsPerUnit, width: THUMB_SIZE, height: THUMB_SIZE },
          ]}
        />
      </View>
    </GestureDetector>
  );
}
