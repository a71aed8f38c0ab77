import isEqual from 'fast-deep-equal';
import type { SourceOfKind } from '../../domain/source/source-schema';
import { drawTitle } from '../../domain/title/draw-title';
import type { TitleContent } from '../../domain/title/title-schema';
import { i18n } from '../../i18n';
import { createId } from '../../utils/create-id';
import { createSerialQueue } from '../../utils/create-serial-queue';
import type { ServiceContext } from '../service-context';

/** Holds the open show's pictures only. A document stores a title's content, never its file. */
const TITLE_DIRECTORY = 'titles';

interface TitlePicture {
  content: TitleContent;
  path: string;
}

/**
 * Draws the open show's titles and gives them to the engine as images. An edited title keeps its
 * previous picture until the new file is complete.
 */
export function startTitleSync({ platform, stores }: ServiceContext): void {
  const { fileSystem, rasterizer } = platform;
  const enqueue = createSerialQueue();
  const picturesBySourceId = new Map<string, TitlePicture>();

  function getTitles(): SourceOfKind<'title'>[] {
    const sources = stores.document.getState().document?.sources ?? [];
    return sources.filter((source) => source.kind === 'title');
  }

  function publishPictures(): void {
    const titleIds = new Set(getTitles().map(({ id }) => id));
    picturesBySourceId.forEach((_, id) => titleIds.has(id) || picturesBySourceId.delete(id));
    stores.descriptors.setState({
      titles: [...picturesBySourceId].map(([id, { path }]) => ({
        id,
        kind: 'image',
        path: fileSystem.resolvePath(path),
      })),
    });
  }

  async function drawPicture({ id, name, content }: SourceOfKind<'title'>): Promise<void> {
    const path = `${TITLE_DIRECTORY}/${createId()}.png`;
    try {
      await rasterizer.writePng(drawTitle(content), fileSystem.resolvePath(path));
    } catch {
      const message = i18n.t('graphics.title.drawFailed', { name });
      stores.toasts.getState().showToast({ tone: 'danger', message });
      return;
    }
    // The title may have been edited, or its show closed, while it was being drawn.
    if (getTitles().some((title) => title.id === id && isEqual(title.content, content))) {
      picturesBySourceId.set(id, { content, path });
      publishPictures();
    }
  }

  async function deleteUnusedPictures(): Promise<void> {
    const files = await fileSystem.listFiles(TITLE_DIRECTORY);
    const usedPaths = new Set([...picturesBySourceId.values()].map(({ path }) => path));
    const paths = files.map(({ name }) => `${TITLE_DIRECTORY}/${name}`);
    await Promise.all(paths.filter((path) => !usedPaths.has(path)).map(fileSystem.deleteFile));
  }

  async function updatePictures(): Promise<void> {
    await fileSystem.ensureDirectory(TITLE_DIRECTORY);
    for (const title of getTitles()) {
      if (!isEqual(title.content, picturesBySourceId.get(title.id)?.content)) {
        await drawPicture(title);
      }
    }
    await deleteUnusedPictures();
  }

  stores.document.subscribe(({ document }, previous) => {
    const hasTitles = picturesBySourceId.size > 0 || getTitles().length > 0;
    if (document?.sources !== previous.document?.sources && hasTitles) {
      publishPictures();
      enqueue(updatePictures).catch(console.warn);
    }
  });
}
