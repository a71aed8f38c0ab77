import { useEffect, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { LocalNetworkNotice } from '../../../components/LocalNetworkNotice';
import { Sheet, type SheetProps } from '../../../components/overlay/Sheet';
import { useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { PairingCodeCard } from './PairingCodeCard';

interface PairingFrameProps extends Pick<SheetProps, 'title' | 'footer'> {
  /** The slots, shown beside or below the code. */
  children: ReactNode;
}

/** A sheet with the pairing code, for adding phones or replacing one. */
export function PairingFrame({ children, ...props }: PairingFrameProps): ReactElement {
  const { tw } = useTheme();
  const { isPhone, isLandscape } = useScreenClass();
  const { services, stores } = useRuntime();
  const hasColumns = !isPhone || isLandscape;

  useEffect(() => {
    void services.localNetwork.requestAccess();
    stores.cameraSession.setState({ isPairingSheetOpen: true });
    return () => stores.cameraSession.setState({ isPairingSheetOpen: false });
  }, [services, stores]);

  return (
    <Sheet {...props} width="wide">
      <LocalNetworkNotice />
      <View style={tw('gap-4', hasColumns && 'flex-row gap-5')}>
        <View style={tw(hasColumns && (isPhone ? 'w-86' : 'w-76'))}>
          <PairingCodeCard />
        </View>
        <View style={tw('gap-2', hasColumns && 'flex-1')}>{children}</View>
      </View>
    </Sheet>
  );
}
