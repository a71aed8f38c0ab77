import type { ServiceContext } from '../service-context';

/** Applies the engine's reports on sources and transitions to the stores. */
export function startEngineEventHandling({ platform, stores }: ServiceContext): void {
  platform.engine.subscribeToEvents((event) => {
    switch (event.type) {
      case 'sourceStatus':
      case 'liveStatus':
        stores.sources.setState(({ statuses }) => ({
          statuses: { ...statuses, [event.sourceId]: event },
        }));
        break;
      case 'mediaPosition':
        stores.sources.setState(({ mediaPositions }) => ({
          mediaPositions: { ...mediaPositions, [event.sourceId]: event },
        }));
        break;
      case 'transitionComplete':
        stores.switcher.getState().completeTransition(event.transitionId);
        break;
      case 'error':
        console.error(`Engine error: ${event.message}`);
        break;
    }
  });
}
