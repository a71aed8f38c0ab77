import { z } from 'zod';
import { cameraSettingsSchema } from '../../domain/camera/camera-session';
import type { SecureStorage } from '../../platform/storage';
import { createSerialQueue } from '../../utils/create-serial-queue';
import { parseJson } from '../../utils/parse-json';

const MEMBERSHIP_KEY = 'camera-mode/membership';

/** With the settings, a restarted phone sends video even while the server is unreachable. */
export const membershipSchema = z.object({
  serverUrl: z.string(),
  token: z.string(),
  settings: cameraSettingsSchema,
});

export type Membership = z.infer<typeof membershipSchema>;

export interface MembershipStorage {
  loadMembership(): Promise<Membership | null>;
  /** Null deletes it. A failure is logged, and costs only the return after a restart. */
  saveMembership(membership: Membership | null): void;
}

export function createMembershipStorage(storage: SecureStorage): MembershipStorage {
  const enqueue = createSerialQueue();
  return {
    async loadMembership() {
      const text = await enqueue(() => storage.getItem(MEMBERSHIP_KEY));
      return membershipSchema.safeParse(parseJson(text)).data ?? null;
    },
    saveMembership(membership) {
      enqueue(() =>
        membership
          ? storage.setItem(MEMBERSHIP_KEY, JSON.stringify(membership))
          : storage.removeItem(MEMBERSHIP_KEY),
      ).catch(console.warn);
    },
  };
}
