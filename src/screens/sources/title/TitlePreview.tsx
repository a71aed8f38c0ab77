import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';
import { Gradient } from '../../../components/Gradient';
import { DrawingSvg } from '../../../components/graphics/DrawingSvg';
import { drawTitle } from '../../../domain/title/draw-title';
import type { TitleContent } from '../../../domain/title/title-schema';
import { TITLE_PREVIEW_GRADIENT } from '../../../theme/colors';
import { useTheme } from '../../../theme/theme';

/** A title over a neutral backdrop, which shows where it is transparent. */
export function TitlePreview({ template, heading, subheading, color }: TitleContent): ReactElement {
  const { tw } = useTheme();
  const drawing = useMemo(
    () => drawTitle({ template, heading, subheading, color }),
    [template, heading, subheading, color],
  );
  return (
    <View aria-hidden style={tw('aspect-video overflow-hidden rounded-video')}>
      <Gradient colors={TITLE_PREVIEW_GRADIENT} angleDegrees={160} />
      <View style={tw('absolute inset-0')}>
        <DrawingSvg drawing={drawing} />
      </View>
    </View>
  );
}
