import FolderOpen from 'lucide-react-native/icons/folder-open';
import Images from 'lucide-react-native/icons/images';
import Play from 'lucide-react-native/icons/play';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../components/ListRow';
import { Notice } from '../../components/Notice';
import { SwitchRow } from '../../components/SwitchRow';
import type { FileSource } from '../../domain/source/source-schema';
import { useAppStore, useRuntime } from '../../hooks/use-runtime';
import { useFileImport } from './use-file-import';

interface FileSourceRowsProps {
  source: FileSource;
}

/** The menu rows of a clip or picture. */
export function FileSourceRows({ source }: FileSourceRowsProps): ReactElement {
  const { t } = useTranslation();
  const { sources } = useRuntime().services;
  const status = useAppStore('sources', ({ statuses }) => statuses[source.id]);
  const hasFailed = status?.type === 'sourceStatus' && status.status === 'error';
  const { pickAndImport, isBusy, notice } = useFileImport();

  function replaceFrom(origin: 'files' | 'photos'): void {
    pickAndImport([source.kind, origin], (file) => sources.replaceFile(source, file));
  }

  return (
    <>
      {notice && <Notice {...notice} classes="mb-2" />}
      {hasFailed && !notice && (
        <Notice
          tone="warning"
          message={t(`errors.media.${status.errorCode}`, { name: source.name })}
          classes="mb-2"
        />
      )}
      {source.kind === 'media' && (
        <>
          <SwitchRow
            icon={Play}
            title={t('sources.playsWhenTaken')}
            isOn={source.playsWhenTaken}
            onChange={(playsWhenTaken) => sources.updateSource(source, { playsWhenTaken })}
          />
          <SwitchRow
            icon={Repeat}
            title={t('sources.loop')}
            isOn={source.loop}
            onChange={(loop) => sources.updateSource(source, { loop })}
          />
        </>
      )}
      <ListRow
        icon={FolderOpen}
        title={t(hasFailed ? 'sources.chooseFileAgain' : 'sources.replaceFile')}
        disabled={isBusy}
        onPress={() => replaceFrom('files')}
      />
      {source.kind === 'image' && (
        <ListRow
          icon={Images}
          title={t('sources.choosePhoto')}
          disabled={isBusy}
          onPress={() => replaceFrom('photos')}
        />
      )}
    </>
  );
}
