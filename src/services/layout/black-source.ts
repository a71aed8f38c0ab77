import { BLACK_SOURCE_ID } from '../../domain/document/fields';
import type { SourceDescriptor } from '../../domain/engine/source-protocol';
import type { ServiceContext } from '../service-context';

const BLACK_DESCRIPTOR: SourceDescriptor = {
  id: BLACK_SOURCE_ID,
  kind: 'color',
  colorA: '#000000',
  colorB: null,
  gradientAngle: 0,
};

/**
 * Opens a black source in the engine while any layout exists. The engine skips an unknown source,
 * so without it a black layer would show what is behind it.
 */
export function startBlackSource({ stores }: ServiceContext): void {
  let isOpen = false;

  function updateDescriptors(): void {
    const layoutCount = stores.document.getState().document?.layouts.length ?? 0;
    const isNeeded = layoutCount > 0 || stores.layoutEditor.getState().draft !== null;
    if (isNeeded !== isOpen) {
      isOpen = isNeeded;
      stores.descriptors.setState({ black: isNeeded ? [BLACK_DESCRIPTOR] : [] });
    }
  }

  stores.document.subscribe(updateDescriptors);
  stores.layoutEditor.subscribe(updateDescriptors);
}
