import { buildEvent } from '../../dev/sampleEvents';

/** Returns `event` as the first push of a new event sends it. */
export function addEditFields(event = buildEvent()) {
  return {
    updatedAt: '2024-08-15T04:30:00.000Z',
    deleted: false,
    baseRevision: null,
    editSequence: 1,
    ...event,
  };
}
