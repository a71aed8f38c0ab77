import { isDeepStrictEqual } from 'node:util';
import type { Participant, ParticipantChange } from './participant-store.js';
import type { CameraEvent, CloseReason, OperatorEvent, SessionCamera } from './protocol.js';

export interface Viewer {
  participantId: string;
  role: Participant['role'];
  connectionId: string;
  token: string;
}

export interface ViewOutput {
  sendEvent(event: CameraEvent | OperatorEvent): void;
  close(reason: CloseReason): void;
}

function describeCamera(camera: Participant): SessionCamera {
  return {
    cameraId: camera.id,
    name: camera.name,
    isAccepted: camera.settings !== null,
    isConnected: camera.connectionId !== null,
    tally: camera.tally,
    status: camera.status ?? undefined,
  };
}

/**
 * Turns the state of a session into the events that one socket may see. The operator sees every
 * camera; a camera sees only itself and whether the operator is connected.
 */
export class SessionView {
  private readonly participantsById = new Map<string, Participant>();

  /** Holds the changes that arrive before the snapshot, and is undefined after it. */
  private earlyChanges: ParticipantChange[] | undefined = [];

  constructor(
    private readonly viewer: Viewer,
    private readonly output: ViewOutput,
  ) {}

  /** `snapshot` must be read after subscribing to changes, so that none falls between the two. */
  applySnapshot(snapshot: Participant[]): void {
    const { participantId, role } = this.viewer;
    const ownParticipant = snapshot.find(({ id }) => id === participantId);
    if (!ownParticipant) {
      this.output.close(role === 'camera' ? 'removed' : 'sessionEnded');
      return;
    }
    if (this.closeIfSuperseded(ownParticipant)) {
      return;
    }

    if (role === 'operator') {
      const cameras = snapshot.filter((participant) => participant.role === 'camera');
      this.output.sendEvent({ type: 'ready', cameras: cameras.map(describeCamera) });
    } else {
      snapshot.forEach((participant) => this.sendCameraEvents(undefined, participant));
    }
    snapshot.forEach((participant) => this.participantsById.set(participant.id, participant));

    const earlyChanges = this.earlyChanges ?? [];
    this.earlyChanges = undefined;
    earlyChanges.forEach((change) => this.applyChange(change));
  }

  applyChange(change: ParticipantChange): void {
    if (this.earlyChanges) {
      this.earlyChanges.push(change);
      return;
    }
    const { participant, deletionReason } = change;
    const isViewer = participant.id === this.viewer.participantId;
    const previous = this.participantsById.get(participant.id);

    if (deletionReason) {
      this.participantsById.delete(participant.id);
      if (isViewer) {
        this.output.close(deletionReason);
      } else if (this.viewer.role === 'operator' && deletionReason !== 'sessionEnded') {
        this.output.sendEvent({ type: 'leave', cameraId: participant.id });
      }
      return;
    }

    const isInSnapshot = previous !== undefined && participant.version <= previous.version;
    if (isInSnapshot || (isViewer && this.closeIfSuperseded(participant))) {
      return;
    }
    this.participantsById.set(participant.id, participant);
    if (this.viewer.role === 'camera') {
      this.sendCameraEvents(previous, participant);
    } else if (!isViewer) {
      this.sendOperatorEvents(previous, participant);
    }
  }

  /** Closes if another socket resumed with the same token, or if this one's lease expired. */
  private closeIfSuperseded({ connectionId }: Participant): boolean {
    if (connectionId === this.viewer.connectionId) {
      return false;
    }
    this.output.close(connectionId === null ? 'unavailable' : 'replaced');
    return true;
  }

  private sendOperatorEvents(previous: Participant | undefined, camera: Participant): void {
    const cameraId = camera.id;
    if (camera.connectionId !== previous?.connectionId) {
      this.output.sendEvent(
        camera.connectionId === null
          ? { type: 'lost', cameraId }
          : { type: 'join', camera: describeCamera(camera) },
      );
    }
    if (camera.settings && previous?.settings === null) {
      this.output.sendEvent({ type: 'accept', camera: describeCamera(camera) });
    }
    if (camera.status && !isDeepStrictEqual(camera.status, previous?.status)) {
      this.output.sendEvent({ type: 'status', cameraId, status: camera.status });
    }
  }

  private sendCameraEvents(previous: Participant | undefined, current: Participant): void {
    if (current.id === this.viewer.participantId) {
      this.sendOwnCameraEvents(previous, current);
    } else if (current.role === 'operator') {
      const isConnected = current.connectionId !== null;
      if (!previous || isConnected !== (previous.connectionId !== null)) {
        this.output.sendEvent(isConnected ? { type: 'join' } : { type: 'lost' });
      }
    }
  }

  private sendOwnCameraEvents(previous: Participant | undefined, camera: Participant): void {
    const { id: cameraId, settings, tally } = camera;
    if (!settings) {
      if (!previous) {
        this.output.sendEvent({ type: 'pending', cameraId });
      }
      return;
    }
    if (!isDeepStrictEqual(settings, previous?.settings)) {
      this.output.sendEvent({ type: 'accept', cameraId, token: this.viewer.token, settings });
    }
    if (!previous?.settings || tally !== previous.tally) {
      this.output.sendEvent({ type: 'tally', state: tally });
    }
  }
}
