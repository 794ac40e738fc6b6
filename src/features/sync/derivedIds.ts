import { v5 as createNameBasedUuid } from 'uuid';

/** Part of the protocol: every phone and the server must derive the same ids. */
const UUID_NAMESPACE = '6f1d3b0e-8c5a-4e27-9b41-d2a7c09e5f63';

/** Identifies one save on one device. */
export type EditId = { deviceId: string; editSequence: number };

function deriveUuid(...nameParts: (string | number)[]): string {
  return createNameBasedUuid(nameParts.join(':'), UUID_NAMESPACE);
}

export function deriveConflictCopyId(eventId: string, { deviceId, editSequence }: EditId): string {
  return deriveUuid(eventId, deviceId, editSequence);
}

/** Two phones that both choose "Keep both" create the same event. */
export function deriveKeptEventId(conflictCopyId: string): string {
  return deriveUuid(conflictCopyId);
}

/**
 * The server lets a device overwrite its own write without a conflict, which is safe only while the
 * device still holds that write. Sign-out discards it, so each session counts as a new device.
 */
export function deriveDeviceId(installationId: string, sessionId: string): string {
  return deriveUuid(installationId, sessionId);
}
