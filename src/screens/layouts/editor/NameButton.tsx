import type { ClassValue } from 'clsx';
import Pencil from 'lucide-react-native/icons/pencil';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Icon } from '../../../components/Icon';
import { NameSheet } from '../../../components/overlay/NameSheet';
import { useOpenOverlay } from '../../../components/overlay/overlay-context';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import type { Layout } from '../../../domain/layout/layout-schema';
import { useRuntime } from '../../../hooks/use-runtime';
import { getLayoutName } from '../../../services/layout/layout-service';

interface NameButtonProps {
  draft: Layout;
  classes?: ClassValue;
}

export function NameButton({ draft, classes }: NameButtonProps): ReactElement {
  const { t } = useTranslation();
  const { editDraft } = useRuntime().stores.layoutEditor.getState();
  const openOverlay = useOpenOverlay();
  const currentName = getLayoutName(draft);

  function openNameSheet(): void {
    openOverlay(
      <NameSheet
        title={t('layouts.editor.rename')}
        submitLabel={t('common.rename')}
        initialName={currentName}
        onSubmit={(name) => editDraft((layout) => ({ ...layout, name }))}
      />,
    );
  }

  return (
    <Touchable
      aria-label={t('layouts.editor.renameNamed', { name: currentName })}
      onPress={openNameSheet}
      classes={['min-h-11 flex-row items-center gap-2 px-2', classes]}
    >
      <Text font="semibold" numberOfLines={1} classes="shrink text-lg">
        {currentName}
      </Text>
      <Icon icon={Pencil} color="muted" size={16} />
    </Touchable>
  );
}
