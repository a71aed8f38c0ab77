import type { ClassValue } from 'clsx';
import type { ReactElement } from 'react';
import { Icon, type IconComponent } from '../../components/Icon';
import { Text } from '../../components/Text';
import type { ColorName } from '../../theme/colors';

export interface ButtonShapeProps {
  /** Puts the icon above the label, for a button in the shape of a tile. */
  isStacked?: boolean;
}

/** Returns the classes of a button that shares its row or column equally and holds a `ButtonContent`. */
export function getButtonClasses({ isStacked }: ButtonShapeProps): ClassValue {
  return [
    'min-h-11 flex-1 items-center justify-center overflow-hidden bg-control px-1.5',
    isStacked ? 'gap-0.5 rounded-video' : 'flex-row gap-2 rounded-control',
  ];
}

interface ButtonContentProps extends ButtonShapeProps {
  icon: IconComponent;
  label: string;
  color?: ColorName;
}

export function ButtonContent({
  icon,
  label,
  color = 'text',
  isStacked,
}: ButtonContentProps): ReactElement {
  return (
    <>
      <Icon icon={icon} color={color} />
      <Text
        font="semibold"
        numberOfLines={1}
        classes={[`text-${color}`, isStacked ? 'text-xs' : 'shrink']}
      >
        {label}
      </Text>
    </>
  );
}
