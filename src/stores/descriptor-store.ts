import { createStore, type StoreApi } from 'zustand/vanilla';
import type { EngineSourceDescriptor } from '../domain/engine/protocol';

/**
 * Engine sources that the document alone does not determine, such as a phone's SRT listener.
 * Each service replaces its own group, and empties it when the show closes:
 * `stores.descriptors.setState({ phones: descriptors })`.
 */
export type DescriptorState = Record<string, EngineSourceDescriptor[]>;

export function createDescriptorStore(): StoreApi<DescriptorState> {
  return createStore<DescriptorState>()(() => ({}));
}
