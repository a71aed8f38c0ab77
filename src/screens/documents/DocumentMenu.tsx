import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/overlay/Confirmation';
import { MenuSheet } from '../../components/overlay/MenuSheet';
import { NameSheet } from '../../components/overlay/NameSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import type { ShowDocument } from '../../domain/document/document-schema';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useToastOnError } from '../../hooks/use-task';

interface DocumentMenuProps {
  document: ShowDocument;
}

export function DocumentMenu({ document }: DocumentMenuProps): ReactElement {
  const { t } = useTranslation();
  const { library } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const runTask = useToastOnError();
  const hasBackup = useAppStore('backup', ({ records }) => document.id in records);

  const renameSheet = (
    <NameSheet
      title={t('documents.renameShow')}
      submitLabel={t('common.save')}
      initialName={document.name}
      onSubmit={(name) => library.renameShow(document.id, name)}
    />
  );
  const deleteConfirmation = (
    <Confirmation
      title={t('documents.deleteTitle', { name: document.name })}
      message={t(hasBackup ? 'documents.deleteBackedUpMessage' : 'documents.deleteMessage')}
      confirmLabel={t('common.delete')}
      onConfirm={() => library.deleteShow(document.id)}
    />
  );

  return (
    <MenuSheet
      title={document.name}
      items={[
        { title: t('common.rename'), icon: Pencil, onSelect: () => openOverlay(renameSheet) },
        {
          title: t('documents.duplicate'),
          icon: Copy,
          onSelect: () => runTask(() => library.duplicateShow(document)),
        },
        {
          title: t('common.delete'),
          icon: Trash,
          isDestructive: true,
          onSelect: () => openOverlay(deleteConfirmation),
        },
      ]}
    />
  );
}
