import type { ImportPlan } from '../../features/transfer/import/importTypes';

/** The groups depend only on the plan, so that a row stays in place when it is ticked or corrected. */
export function listImportGroups({ additions, differences = [], skippedEntries }: ImportPlan) {
  const currentAdditions = additions.filter(({ isPast }) => !isPast);
  const newAdditions = currentAdditions.filter(({ similarTitle }) => !similarTitle);
  return [
    { id: 'new', items: newAdditions },
    {
      id: 'toCheck',
      items: newAdditions.filter(item => item.adjustments.length > 0 || item.unconfirmedYear),
    },
    { id: 'different', items: differences },
    { id: 'likelyDuplicates', items: currentAdditions.filter(({ similarTitle }) => similarTitle) },
    { id: 'past', items: additions.filter(({ isPast }) => isPast) },
    { id: 'skipped', items: skippedEntries },
  ] as const;
}
