import { TurboModuleRegistry, type TurboModule } from 'react-native';

export interface Spec extends TurboModule {
  /** Writes `text` as UTF-8 to a temporary file, syncs it, and renames it to `absolutePath`. */
  writeText(absolutePath: string, text: string): Promise<void>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeAtomicFile');
