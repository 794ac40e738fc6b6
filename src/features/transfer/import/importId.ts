import { parse as parseUuid, v5 as createNameUuid } from 'uuid';

/** Changing this value would make each earlier import look new. */
const EVENT_ID_NAMESPACE = parseUuid('6f0c5b0e-3d4a-4c57-9a51-7be2f1d0c9a4');

/** Returns the same event id for the same `keyParts`, on each import and on each phone. */
export function deriveImportId(keyParts: unknown[]): string {
  return createNameUuid(JSON.stringify(keyParts), EVENT_ID_NAMESPACE);
}
