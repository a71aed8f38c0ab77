import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import type { WheelActionId } from '../../../domain/switcher/action-ids';
import type { Size } from '../../../hooks/use-measured-size';
import { useTheme } from '../../../theme/theme';
import { ActionButton } from '../ActionButton';
import { DialDiameterContext } from './WheelDial';

/** A column of buttons and its gap to the dial. */
const MIN_SIDE_WIDTH = 68;

interface WheelColumnsProps {
  size: Size;
  actionIds: readonly WheelActionId[];
  /** The dial. */
  children: ReactNode;
}

/** Where a ring would be too small to touch: three buttons on each side, in the ring's order. */
export function WheelColumns({ size, actionIds, children }: WheelColumnsProps): ReactElement {
  const { tw } = useTheme();
  const diameter = Math.max(0, Math.min(size.height, size.width - 2 * MIN_SIDE_WIDTH));

  function renderColumn(columnActionIds: readonly WheelActionId[]): ReactElement {
    return (
      <View style={tw('flex-1 gap-1.5 self-stretch')}>
        {columnActionIds.map((actionId, index) => (
          <ActionButton key={index} actionId={actionId} classes="flex-1" />
        ))}
      </View>
    );
  }

  return (
    <View style={[tw('flex-row items-center gap-2'), size]}>
      {renderColumn(actionIds.slice(3).reverse())}
      <DialDiameterContext value={diameter}>{children}</DialDiameterContext>
      {renderColumn(actionIds.slice(0, 3))}
    </View>
  );
}
