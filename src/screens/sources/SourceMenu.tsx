import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/overlay/Confirmation';
import { MenuSheet, type MenuItem } from '../../components/overlay/MenuSheet';
import { NameSheet } from '../../components/overlay/NameSheet';
import { useOpenOverlay } from '../../components/overlay/overlay-context';
import { SOURCE_ICONS } from '../../components/video/source-icons';
import { findSource, isSourceInUse } from '../../domain/source/source-edits';
import { isFileSource, type Source } from '../../domain/source/source-schema';
import { useTally } from '../../hooks/use-composition';
import { useRuntime, useShow } from '../../hooks/use-runtime';
import { ColorSourceSheet } from './ColorSourceSheet';
import { FileSourceRows } from './FileSourceRows';
import { NdiSourceRows } from './ndi/NdiSourceRows';
import { PhoneSourceRows } from './phones/PhoneSourceRows';
import { TitleSheet } from './title/TitleSheet';
import { WebSourceRows } from './web/WebSourceRows';
import { WebSourceSheet } from './web/WebSourceSheet';

interface SourceMenuProps {
  sourceId: string;
  onControlPage(): void;
}

function getEditSheet(source: Source): ReactElement | null {
  switch (source.kind) {
    case 'color':
      return <ColorSourceSheet source={source} />;
    case 'title':
      return <TitleSheet source={source} />;
    case 'web':
      return <WebSourceSheet source={source} />;
    default:
      return null;
  }
}

export function SourceMenu({ sourceId, onControlPage }: SourceMenuProps): ReactElement | null {
  const { t } = useTranslation();
  const { sources } = useRuntime().services;
  const openOverlay = useOpenOverlay();
  const source = useShow((document) => findSource(document, sourceId));
  const isInUse = useShow((document) => isSourceInUse(document, sourceId));
  const isOnAir = useTally(sourceId) === 'program';
  if (!source) {
    return null;
  }

  const editSheet = getEditSheet(source);
  const renameSheet = (
    <NameSheet
      title={t('sources.renameSource')}
      submitLabel={t('common.save')}
      initialName={source.name}
      onSubmit={(name) => sources.updateSource(source, { name })}
    />
  );
  const removeConfirmation = (
    <Confirmation
      title={t('sources.removeTitle', { name: source.name })}
      message={t(isOnAir ? 'sources.removeOnAirMessage' : 'sources.removeMessage')}
      confirmLabel={t('common.remove')}
      onConfirm={() => sources.removeSource(sourceId)}
    />
  );
  const items: MenuItem[] = [
    ...(editSheet
      ? [
          {
            title: t('common.edit'),
            icon: SOURCE_ICONS[source.kind],
            onSelect: () => openOverlay(editSheet),
          },
        ]
      : []),
    { title: t('common.rename'), icon: Pencil, onSelect: () => openOverlay(renameSheet) },
    {
      title: t('common.remove'),
      icon: Trash,
      isDestructive: true,
      onSelect: () => (isInUse ? openOverlay(removeConfirmation) : sources.removeSource(sourceId)),
    },
  ];

  return (
    <MenuSheet title={source.name} items={items}>
      {isFileSource(source) && <FileSourceRows source={source} />}
      {source.kind === 'web' && <WebSourceRows source={source} onControlPage={onControlPage} />}
      {source.kind === 'camera' && <PhoneSourceRows source={source} />}
      {source.kind === 'ndi' && <NdiSourceRows source={source} />}
    </MenuSheet>
  );
}
