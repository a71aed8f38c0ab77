import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { useOutputCondition } from '../../components/outputs/use-output-condition';
import { Confirmation } from '../../components/overlay/Confirmation';
import { MenuSheet } from '../../components/overlay/MenuSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import type { Output } from '../../domain/output/output-schema';
import { useRuntime } from '../../hooks/use-runtime';
import { useOpenEditor } from './output-editors';

export function OutputMenu({ output }: { output: Output }): ReactElement {
  const { t } = useTranslation();
  const { outputs } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const openEditor = useOpenEditor();
  const { isActive } = useOutputCondition(output);
  const restriction = isActive && { disabled: true, subtitle: t('outputs.stopFirst') };

  const removeConfirmation = (
    <Confirmation
      title={t('outputs.removeTitle', { name: output.name })}
      message={t(`outputs.removeMessages.${output.kind}`)}
      confirmLabel={t('common.delete')}
      onConfirm={() => outputs.removeOutput(output.id)}
    />
  );
  return (
    <MenuSheet
      title={output.name}
      items={[
        {
          title: t('common.edit'),
          icon: Pencil,
          onSelect: () => openEditor(output),
          ...restriction,
        },
        {
          title: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: () => openOverlay(removeConfirmation),
          ...restriction,
        },
      ]}
    />
  );
}
