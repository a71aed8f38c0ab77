import { CHANNEL_COUNT, MAX_GROUP_COUNT } from '../../src/domain/audio/audio-schema';
import { formatInputRef, listDeviceInputs } from '../../src/domain/audio/device-input';
import { fitName } from '../../src/domain/document/fields';
import { MAX_LAYOUT_COUNT } from '../../src/domain/layout/layout-schema';
import { createLayout, PRESET_NAMES } from '../../src/domain/layout/layout-presets';
import { MAX_SOURCE_COUNT } from '../../src/domain/source/source-schema';
import type { AppRuntime } from '../../src/services/create-app-runtime';
import { SWATCHES } from '../../src/theme/colors';
import { createId } from '../../src/utils/create-id';
import { USB_INTERFACE } from '../stand-ins/simulated-audio-devices';

const NAME_SUFFIX = ' at the winter concert in the town hall, second night, with guests';
const COLORS = Object.values(SWATCHES);

/** Adds sources, layouts, channels and groups up to their limits, all with the longest names. */
export function fillShow({ services: { mixer, sources, layouts }, stores }: AppRuntime): void {
  const { getEditableDocument, editDocument } = stores.document.getState();
  const document = getEditableDocument();
  if (!document) {
    return;
  }
  for (let index = document.sources.length; index < MAX_SOURCE_COUNT; index += 1) {
    const colorA = COLORS[index % COLORS.length] ?? SWATCHES.navy;
    sources.addSource({
      id: createId(),
      kind: 'color',
      name: 'Colour',
      colorA,
      colorB: null,
      gradientAngle: 0,
    });
  }
  for (let index = document.layouts.length; index < MAX_LAYOUT_COUNT; index += 1) {
    const presetName = PRESET_NAMES[index % PRESET_NAMES.length] ?? 'single';
    layouts.saveLayout(createLayout(document, presetName, ''));
  }
  const usbRefs = listDeviceInputs(USB_INTERFACE).map(formatInputRef);
  for (const { index } of document.audio.channels.filter(({ inputRef }) => inputRef === null)) {
    mixer.setChannelInput(index, usbRefs[index % usbRefs.length] ?? null);
  }
  for (let index = document.audio.groups.length; index < MAX_GROUP_COUNT; index += 1) {
    mixer.saveGroup({ id: createId(), name: 'Band', channelIndices: [CHANNEL_COUNT - index] });
  }
  editDocument((draft) => {
    for (const item of [draft, ...draft.sources, ...draft.layouts, ...draft.audio.groups]) {
      item.name = fitName(item.name + NAME_SUFFIX);
    }
  });
}
