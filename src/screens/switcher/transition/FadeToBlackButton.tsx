import { useEffect, useState, type ReactElement } from 'react';
import { AccessibilityInfo, Animated, Platform, View } from 'react-native';
import { ACTION_ICONS } from '../../../components/action-icons';
import { LiveButton } from '../../../components/LiveButton';
import { useAction } from '../../../hooks/use-action';
import { useTheme } from '../../../theme/theme';
import { ButtonContent, getButtonClasses, type ButtonShapeProps } from '../ButtonContent';

const FLASH_HALF_PERIOD_MS = 500;

/** Fills its parent with red that flashes once a second, or is steady with reduced motion. */
function FlashingFill(): ReactElement {
  const { tw } = useTheme();
  const [opacity] = useState(() => new Animated.Value(1));
  useEffect(() => {
    const flash = Animated.loop(
      Animated.sequence(
        [0.3, 1].map((toValue) =>
          Animated.timing(opacity, {
            toValue,
            duration: FLASH_HALF_PERIOD_MS,
            useNativeDriver: Platform.OS !== 'web',
            isInteraction: false,
          }),
        ),
      ),
    );
    let isMounted = true;
    void AccessibilityInfo.isReduceMotionEnabled().then(
      (isReduced) => isMounted && !isReduced && flash.start(),
    );
    return () => {
      isMounted = false;
      flash.stop();
    };
  }, [opacity]);
  return <Animated.View style={[tw('absolute inset-0 bg-program-fill'), { opacity }]} />;
}

export function FadeToBlackButton({ isStacked }: ButtonShapeProps): ReactElement {
  const { tw } = useTheme();
  const { label, isActive, run } = useAction('toggleFadeToBlack');
  return (
    <LiveButton
      label={label}
      aria-selected={isActive}
      onTouchDown={run}
      classes={getButtonClasses({ isStacked })}
    >
      {isActive && <FlashingFill />}
      <View style={tw(getButtonClasses({ isStacked }), 'bg-transparent px-0')}>
        <ButtonContent icon={ACTION_ICONS.toggleFadeToBlack} label={label} isStacked={isStacked} />
      </View>
    </LiveButton>
  );
}
