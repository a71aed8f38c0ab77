import GripVertical from 'lucide-react-native/icons/grip-vertical';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { getAdjustableProps } from '../../../components/adjustable';
import { Icon } from '../../../components/Icon';
import { useTheme } from '../../../theme/theme';
import { ROW_HEIGHT } from './LayerRow';

interface ReorderGripProps {
  label: string;
  /** Reports how far the row is above its position, in rows, and null when the drag ends. */
  onDrag(rowOffset: number | null): void;
  /** Reports the whole number of rows by which the row moves up. */
  onMove(rowOffset: number): void;
}

export function ReorderGrip({ label, onDrag, onMove }: ReorderGripProps): ReactElement {
  const { tw } = useTheme();
  const gesture = Gesture.Pan()
    .runOnJS(true)
    .minDistance(1)
    .onBegin(() => onDrag(0))
    .onUpdate(({ translationY }) => onDrag(-translationY / ROW_HEIGHT))
    .onEnd(({ translationY }, isComplete) => {
      if (isComplete) {
        onMove(Math.round(-translationY / ROW_HEIGHT));
      }
    })
    .onFinalize(() => onDrag(null));

  return (
    <GestureDetector gesture={gesture}>
      <View
        aria-label={label}
        {...getAdjustableProps(onMove)}
        style={tw('w-11 items-center justify-center self-stretch')}
      >
        <Icon icon={GripVertical} color="muted" />
      </View>
    </GestureDetector>
  );
}
