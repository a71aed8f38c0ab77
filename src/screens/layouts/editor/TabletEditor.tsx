import type { ReactElement } from 'react';
import { View } from 'react-native';
import { useIsKeyboardVisible } from '../../../hooks/use-is-keyboard-visible';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import type { ArrangementProps } from './editor-props';
import { EditorCanvas } from './EditorCanvas';
import { Inspector } from './Inspector';
import { GeometrySections, StyleSection } from './InspectorSections';
import { LayerList } from './LayerList';
import { PresetPicker } from './PresetPicker';
import { ScrollingCard } from './ScrollingCard';

const SECTIONS = [GeometrySections, StyleSection];

/** The layer list and the inspector are beside the canvas in landscape, and below it in portrait. */
export function TabletEditor({ toolbar, ...props }: ArrangementProps): ReactElement {
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const isKeyboardVisible = useIsKeyboardVisible();
  const layerList = <LayerList {...props} />;
  const inspector = <Inspector {...props} sections={SECTIONS} />;

  return (
    <View style={tw('flex-1 gap-2 px-3 pb-3', isLandscape && 'flex-row')}>
      <View style={tw('flex-1 gap-2')}>
        {toolbar}
        {!isKeyboardVisible && <PresetPicker draft={props.draft} />}
        <EditorCanvas {...props} classes="flex-1" />
      </View>
      {isLandscape ? (
        <ScrollingCard classes="w-90">
          {layerList}
          <View style={tw('-mx-2 h-px bg-border')} />
          {inspector}
        </ScrollingCard>
      ) : (
        <View style={tw('h-109 max-h-1/2 flex-row gap-2')}>
          <ScrollingCard classes="flex-1">{layerList}</ScrollingCard>
          <ScrollingCard classes="flex-1">{inspector}</ScrollingCard>
        </View>
      )}
    </View>
  );
}
