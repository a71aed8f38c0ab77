import { TurboModuleRegistry, type TurboModule } from 'react-native';

/** iOS only. Android needs no local-network permission below target SDK 37. */
export interface Spec extends TurboModule {
  /**
   * Publishes a `_takedeck._tcp` Bonjour service and browses for it, which shows the system's
   * prompt the first time. Resolves to true when the service is found, and to false when the
   * browser waits with `kDNSServiceErr_PolicyDenied` while the app is active.
   */
  requestAccess(): Promise<boolean>;
}

export default TurboModuleRegistry.get<Spec>('NativeLocalNetwork');
