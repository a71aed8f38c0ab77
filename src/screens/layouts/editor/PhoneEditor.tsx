import Box from 'lucide-react-native/icons/box';
import Layers from 'lucide-react-native/icons/layers';
import LayoutTemplate from 'lucide-react-native/icons/layout-template';
import Move from 'lucide-react-native/icons/move';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { TabList } from '../../../components/TabBar';
import { useIsKeyboardVisible } from '../../../hooks/use-is-keyboard-visible';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import type { ArrangementProps } from './editor-props';
import { EditorCanvas } from './EditorCanvas';
import { Inspector } from './Inspector';
import { GeometrySections, StyleSection } from './InspectorSections';
import { LayerList } from './LayerList';
import { NameButton } from './NameButton';
import { PresetPicker } from './PresetPicker';
import { ScrollingCard } from './ScrollingCard';

const TABS = [
  { name: 'presets', icon: LayoutTemplate },
  { name: 'layers', icon: Layers },
  { name: 'position', icon: Move },
  { name: 'style', icon: Box },
] as const;

/** The canvas stays in view, and tabs choose the controls that go with it. The keyboard hides the tabs. */
export function PhoneEditor({ toolbar, ...props }: ArrangementProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isLandscape } = useScreenClass();
  const isKeyboardVisible = useIsKeyboardVisible();
  const { draft } = props;
  const [tabName, setTabName] = useState(draft.name ? 'layers' : 'presets');
  const maxCanvasHeightClass = isKeyboardVisible ? 'max-h-1/2' : 'max-h-3/5';
  const tabs = TABS.map((tab) => ({ ...tab, label: t(`layouts.editor.${tab.name}`) }));

  return (
    <View style={tw('flex-1 gap-2 px-2.5 pb-2', isLandscape && 'flex-row')}>
      <View style={tw('gap-2', isLandscape ? 'flex-1' : maxCanvasHeightClass)}>
        {toolbar}
        <EditorCanvas {...props} classes={isLandscape ? 'flex-1' : 'h-62 shrink'} />
      </View>
      <View style={tw('gap-2', isLandscape ? 'w-86 max-w-1/2' : 'flex-1')}>
        <ScrollingCard key={tabName} classes="flex-1">
          {(tabName === 'presets' || tabName === 'layers') && <NameButton draft={draft} />}
          {tabName === 'presets' && <PresetPicker draft={draft} />}
          {tabName === 'layers' && <LayerList {...props} />}
          {tabName === 'position' && <Inspector {...props} sections={[GeometrySections]} />}
          {tabName === 'style' && <Inspector {...props} sections={[StyleSection]} />}
        </ScrollingCard>
        {!isKeyboardVisible && <TabList tabs={tabs} selectedName={tabName} onSelect={setTabName} />}
      </View>
    </View>
  );
}
