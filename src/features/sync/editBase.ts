import type { EventContent } from '../../types/event';
import { CONTENT_FIELDS } from '../events/eventSchema';
import { hasSameContent, hasSameField } from './eventContent';

/** A form was opened on `opened` and now holds `edited`. `stored` differs from `opened` after a sync. */
type FormVersions = { opened: EventContent; stored: EventContent; edited: EventContent };

function overwritesSyncedField({ opened, stored, edited }: FormVersions): boolean {
  return CONTENT_FIELDS.some(
    field => !hasSameField(stored, opened, field) && !hasSameField(stored, edited, field),
  );
}

/**
 * Returns the `original` for `planEdit`. The form shows a synced change unless the user edited that
 * field. An edit that hid one is based on `opened`, so that `stored` is kept as a conflict copy.
 */
export function selectEditBase(versions: FormVersions): EventContent {
  const { opened, stored, edited } = versions;
  return overwritesSyncedField(versions) && !hasSameContent(edited, opened) ? opened : stored;
}
