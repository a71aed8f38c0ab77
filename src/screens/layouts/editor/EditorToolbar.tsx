import Redo from 'lucide-react-native/icons/redo-2';
import Undo from 'lucide-react-native/icons/undo-2';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Button, IconButton } from '../../../components/Button';
import { CropToggle } from '../../../components/layout/CropToggle';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useAppStore, useRuntime } from '../../../hooks/use-runtime';
import { useScreenClass } from '../../../hooks/use-screen-class';
import { useToastOnError } from '../../../hooks/use-task';
import { useTheme } from '../../../theme/theme';
import { NameButton } from './NameButton';

interface EditorToolbarProps {
  draft: Layout;
  onCancel(): void;
}

export function EditorToolbar({ draft, onCancel }: EditorToolbarProps): ReactElement {
  const { t } = useTranslation();
  const { tw } = useTheme();
  const { isPhone } = useScreenClass();
  const { stores, services } = useRuntime();
  const runTask = useToastOnError();
  const { undoEdit, redoEdit } = stores.layoutEditor.getState();
  const canUndo = useAppStore('layoutEditor', ({ undoStack }) => undoStack.length > 0);
  const canRedo = useAppStore('layoutEditor', ({ redoStack }) => redoStack.length > 0);

  return (
    <View style={tw('flex-row items-center', isPhone ? 'gap-1.5' : 'gap-2')}>
      {!isPhone && <NameButton draft={draft} classes="flex-1" />}
      <IconButton
        variant="secondary"
        icon={Undo}
        label={t('layouts.editor.undo')}
        disabled={!canUndo}
        onPress={undoEdit}
      />
      <IconButton
        variant="secondary"
        icon={Redo}
        label={t('layouts.editor.redo')}
        disabled={!canRedo}
        onPress={redoEdit}
      />
      <CropToggle hasLabel={!isPhone} />
      <View style={tw(isPhone ? 'grow' : 'mx-1 h-6 w-px bg-border')} />
      <Button label={t('common.cancel')} onPress={onCancel} classes="shrink" />
      <Button
        variant="primary"
        label={t('common.save')}
        onPress={() => runTask(services.layouts.saveDraft)}
        classes="shrink px-6"
      />
    </View>
  );
}
