import type { ClassValue } from 'clsx';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../../components/Icon';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useScreenClass } from '../../hooks/use-screen-class';

interface SelectButtonProps {
  /** For screen readers, which get `value` as the control's value. */
  label: string;
  icon: IconComponent;
  value: string;
  /** Follows `value` in the font for figures. */
  detail?: string;
  sheet: ReactElement;
  /** Sets the width. By default, the button takes the free width of its row. */
  classes?: ClassValue;
}

/** Shows a setting's value, and opens the sheet that changes it. */
export function SelectButton({
  label,
  icon,
  value,
  detail,
  sheet,
  classes = 'flex-1',
}: SelectButtonProps): ReactElement {
  const { isPhone, isLandscape } = useScreenClass();
  const openOverlay = useOpenOverlay();
  return (
    <Touchable
      aria-label={label}
      aria-valuetext={value}
      onPress={() => openOverlay(sheet)}
      classes={['h-11 flex-row items-center gap-1.5 rounded-control bg-control px-2.5', classes]}
    >
      <Icon icon={icon} />
      <Text font="semibold" numberOfLines={1} classes="shrink grow">
        {value}
        {detail && (
          <Text font="mono" classes="text-xs text-muted">
            {` ${detail}`}
          </Text>
        )}
      </Text>
      {!(isPhone && isLandscape) && <Icon icon={ChevronDown} color="muted" size={16} />}
    </Touchable>
  );
}
