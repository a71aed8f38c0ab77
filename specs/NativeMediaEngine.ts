import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Commands and events are the JSON forms of the types in `src/domain/engine/`. */
export interface Spec extends TurboModule {
  sendCommand(commandJson: string): void;
  readonly onEvent: CodegenTypes.EventEmitter<string>;
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMediaEngine');
