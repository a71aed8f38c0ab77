import { TurboModuleRegistry, type CodegenTypes, type TurboModule } from 'react-native';

/** Commands and events are the JSON forms of the types in `src/domain/engine/`. */
export interface Spec extends TurboModule {
  sendCommand(commandJson: string): void;
  readonly onEvent: CodegenTypes.EventEmitter<string>;
  /** Returns the first IPv4 address of each running network interface, by interface name. */
  getInterfaceAddresses(): { [interfaceName: string]: string };
}

export default TurboModuleRegistry.getEnforcing<Spec>('NativeMediaEngine');
