import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { KeyboardAvoidingView } from 'react-native';
import { ShowPage } from '../../../components/show/ShowPage';
import type { Layout } from '../../../domain/layout/layout-schema';
import { findLayer } from '../../../domain/layout/layout-edits';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useTheme } from '../../../theme/theme';
import { EditorToolbar } from './EditorToolbar';
import { PhoneEditor } from './PhoneEditor';
import { TabletEditor } from './TabletEditor';
import { useDiscardGuard } from './use-discard-guard';

export function LayoutEditor({ draft }: { draft: Layout }): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const cancelEditing = useDiscardGuard();
  const [selectedLayerId, setSelectedLayerId] = useState<string | null>(null);
  // The inspector always has a layer to show: without a choice, the front one.
  const selectedLayer = findLayer(draft, selectedLayerId) ?? draft.layers.at(-1);
  const Arrangement = isPhone ? PhoneEditor : TabletEditor;

  return (
    <KeyboardAvoidingView behavior="padding" style={tw('flex-1 bg-background')}>
      <ShowPage title={t('layouts.editor.title')}>
        <Arrangement
          draft={draft}
          selectedLayer={selectedLayer}
          onSelectLayer={(layerId) => setSelectedLayerId((current) => layerId ?? current)}
          toolbar={<EditorToolbar draft={draft} onCancel={cancelEditing} />}
        />
      </ShowPage>
    </KeyboardAvoidingView>
  );
}
