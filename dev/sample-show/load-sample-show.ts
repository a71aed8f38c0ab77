import { splitSenderName } from '../../src/domain/ndi/ndi-source';
import type { PickedFile } from '../../src/platform/media-picker';
import type { AppRuntime } from '../../src/services/create-app-runtime';
import { SWATCHES } from '../../src/theme/colors';
import { createId } from '../../src/utils/create-id';
import { usesRealEngine } from '../preview-settings';
import { createCanvasContext } from '../stand-ins/engine/stand-in-context';
import { LECTERN_SENDER_NAME, WIDE_SENDER_NAME } from '../stand-ins/simulated-ndi-network';
import { addSampleAudio } from './add-sample-audio';
import { addSampleLayouts } from './add-sample-layouts';
import { addSampleTitle } from './add-sample-title';
import { drawStage, type StageName } from './draw-stage';
import introUrl from './intro.mp4';

const TILE_COUNT = 6;

function createStageFile(name: string, stageName: StageName): PickedFile {
  const context = createCanvasContext(1280, 720);
  drawStage(context, stageName, 0);
  return { name: `${name}.jpg`, uri: context.canvas.toDataURL('image/jpeg', 0.92) };
}

/** The real engine cannot receive simulated senders, so it gets a still. Resolves to the id. */
async function addCamera(
  { services: { sources } }: AppRuntime,
  ndiName: string,
  stageName: StageName,
): Promise<string> {
  const name = splitSenderName(ndiName).streamName;
  if (usesRealEngine) {
    return sources.addFileSource('image', createStageFile(name, stageName));
  }
  const id = createId();
  sources.addSource({ id, kind: 'ndi', name, ndiName, ndiMode: 'full', ptzCapable: false });
  return id;
}

/** Builds a show through the app's own services, and leaves it open. */
export async function loadSampleShow(runtime: AppRuntime): Promise<void> {
  const { services, stores } = runtime;
  const { library, show, sources } = services;
  await show.closeShow();
  show.openShow(await library.createShow('Sunday'));

  await addCamera(runtime, WIDE_SENDER_NAME, 'wide');
  const lecternId = await addCamera(runtime, LECTERN_SENDER_NAME, 'lectern');
  const guestsId = await sources.addFileSource('image', createStageFile('Guests', 'guests'));
  await sources.addFileSource('image', createStageFile('Audience', 'audience'));
  await sources.addFileSource('media', { name: 'Intro.mp4', uri: introUrl });
  addSampleTitle(runtime);
  sources.addSource({
    id: createId(),
    kind: 'color',
    name: 'Backdrop',
    colorA: SWATCHES.navy,
    colorB: SWATCHES.teal,
    gradientAngle: 135,
  });

  // The backdrop serves a layout and needs no tile.
  stores.document.getState().editDocument((draft) => draft.multiview.tiles.splice(TILE_COUNT));
  addSampleLayouts(runtime);
  addSampleAudio(runtime);

  stores.switcher.getState().takeToProgram(lecternId);
  stores.switcher.getState().selectPreview(guestsId);
}
