import { usePreventRemove } from '@react-navigation/native';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { useShow } from '../../hooks/use-runtime';
import { useScreenClass } from '../../hooks/use-screen-class';
import { useShowNavigation } from '../../navigation/routes';
import { needsLocalNetwork } from '../../services/source/local-network-service';
import { useTheme } from '../../theme/theme';
import { IconButton } from '../Button';
import { LocalNetworkNotice } from '../LocalNetworkNotice';
import { LockContext } from '../lock/lock-context';
import { LockButton } from '../lock/LockButton';
import { LockShield } from '../lock/LockShield';
import { useShowLock } from '../lock/use-show-lock';
import { CONSOLE_FONT_SCALE } from '../Text';
import { MaxFontScaleContext } from '../text-system';
import { OutputSummary } from './OutputSummary';
import { ShowNavigation } from './ShowNavigation';
import { ShowTitle } from './ShowTitle';
import { getTopBarHeight } from './top-bar-height';
import { useLeaveShow } from './use-leave-show';

interface ShowPageProps {
  /** The screen's name. The Switcher has none. */
  title?: string;
  children: ReactNode;
}

/** The frame of every screen inside a show, with the same top bar. */
export function ShowPage({ title, children }: ShowPageProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const navigation = useShowNavigation();
  const hasInputs = useShow(needsLocalNetwork);
  const leaveShow = useLeaveShow();
  const { isLocked, showUnlockHint } = useShowLock();
  usePreventRemove(isLocked, showUnlockHint);

  return (
    <SafeAreaView style={tw('flex-1 bg-background')}>
      <LockContext value={isLocked ? 'locked' : 'unlocked'}>
        <MaxFontScaleContext value={CONSOLE_FONT_SCALE}>
          <View
            style={[
              tw('flex-row items-center', isPhone ? 'gap-1.5 px-2.5' : 'gap-2 px-3'),
              { height: getTopBarHeight(isPhone) },
            ]}
          >
            <IconButton
              icon={ChevronLeft}
              label={t(title ? 'show.backToSwitcher' : 'show.leave')}
              onPress={title ? () => navigation.popTo('Switcher') : leaveShow}
            />
            <ShowTitle title={title} />
            <OutputSummary />
            <ShowNavigation />
            <LockButton />
          </View>
        </MaxFontScaleContext>
        {hasInputs && <LocalNetworkNotice classes="mx-3 mb-2" />}
        <LockShield>{children}</LockShield>
      </LockContext>
    </SafeAreaView>
  );
}
