import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Copy from 'lucide-react-native/icons/copy';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import type { Layout } from '../../domain/layout/layout-schema';
import { getTally } from '../../domain/switcher/tally';
import { useRuntime } from '../../hooks/use-runtime';
import { useToastOnError } from '../../hooks/use-task';
import { useShowNavigation } from '../../navigation/routes';
import { Confirmation } from '../overlay/Confirmation';
import { MenuSheet } from '../overlay/MenuSheet';
import { useOpenOverlay } from '../overlay/overlay-context';

export interface LayoutActions {
  startNewLayout(): void;
  editLayout(layout: Layout): void;
  openLayoutMenu(layout: Layout): void;
}

/** What the Switcher's layout buttons and the Layouts screen both offer. */
export function useLayoutActions(): LayoutActions {
  const { t } = useTranslation();
  const { stores, services } = useRuntime();
  const navigation = useShowNavigation();
  const openOverlay = useOpenOverlay();
  const runTask = useToastOnError();

  /** The Layouts screen shows the editor while there is a draft. */
  function showEditor(): void {
    if (stores.layoutEditor.getState().draft) {
      navigation.navigate('Layouts');
    }
  }

  function startNewLayout(): void {
    void runTask(() => {
      services.layouts.startNewLayout();
      showEditor();
    });
  }

  function editLayout(layout: Layout): void {
    stores.layoutEditor.getState().openEditor(layout);
    showEditor();
  }

  function confirmDelete({ id, name }: Layout): void {
    const document = stores.document.getState().getEditableDocument();
    if (document) {
      const tally = getTally(document, stores.switcher.getState().transition, id);
      openOverlay(
        <Confirmation
          title={t('layouts.deleteTitle', { name })}
          message={t(`layouts.deleteMessage.${tally}`)}
          confirmLabel={t('common.delete')}
          onConfirm={() => services.layouts.removeLayout(id)}
        />,
      );
    }
  }

  function openLayoutMenu(layout: Layout): void {
    const layouts = stores.document.getState().getEditableDocument()?.layouts;
    if (!layouts) {
      return;
    }
    const moveItems = [
      { title: t('layouts.moveEarlier'), icon: ArrowLeft, offset: -1 },
      { title: t('layouts.moveLater'), icon: ArrowRight, offset: 1 },
    ]
      .filter(({ offset }) => layouts[layouts.findIndex(({ id }) => id === layout.id) + offset])
      .map(({ offset, ...item }) => ({
        ...item,
        onSelect: () => services.layouts.moveLayout(layout.id, offset),
      }));
    const items = [
      { title: t('common.edit'), icon: Pencil, onSelect: () => editLayout(layout) },
      {
        title: t('layouts.duplicate'),
        icon: Copy,
        onSelect: () => runTask(() => services.layouts.duplicateLayout(layout)),
      },
      ...moveItems,
      {
        title: t('common.delete'),
        icon: Trash,
        isDestructive: true,
        onSelect: () => confirmDelete(layout),
      },
    ];
    openOverlay(<MenuSheet title={layout.name} items={items} />);
  }

  return { startNewLayout, editLayout, openLayoutMenu };
}
