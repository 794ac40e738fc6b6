// Records what the users of the sync model chose to do with each version. Its title identifies a version.

export function createVersionLedger(serverClock) {
  const versionsByTitle = new Map();

  /** Returns `event` with a new title. */
  function createVersion(event, { isUntouchedImport = false } = {}) {
    const title = `Version ${versionsByTitle.size}`;
    versionsByTitle.set(title, { isUntouchedImport, emails: new Set(), claims: [], saveCount: 0 });
    return { ...event, title };
  }

  /** `email` is undefined for a phone that is signed out. */
  function allowVersionInAccount({ title }, email) {
    versionsByTitle.get(title).emails.add(email);
  }

  /** Records that the user of the phone at `phoneIndex` saved the version or chose to keep it. */
  function addClaim({ title }, phoneIndex) {
    const version = versionsByTitle.get(title);
    version.claims.push({ phoneIndex, claimedAtMs: serverClock.getNowMs() });
    version.saveCount += 1;
  }

  /**
   * Records that a user replaced or deleted `record`. That overrules the phone's own claims and those that
   * precede its revision. It overrules a concurrent claim only while the phone's own identical one is
   * unconfirmed, because the server merges the two.
   */
  function overruleClaims(record, phoneIndex) {
    const version = versionsByTitle.get(record.title);
    const isConcurrent = claim =>
      claim.phoneIndex !== phoneIndex && claim.claimedAtMs > (record.revision ?? 0);
    version.claims = record.pendingEdit ? [] : version.claims.filter(isConcurrent);
  }

  function listLeakedTitles(records, email) {
    return records.map(({ title }) => title).filter(title => !versionsByTitle.get(title).emails.has(email));
  }

  function findViolation({ isUntouchedImport, claims, saveCount }, records) {
    if (records.length === 0) {
      return claims.length > 0 ? 'lost' : null;
    }
    // A version that was saved again, possibly on several phones, is checked only for its loss.
    if (saveCount > (isUntouchedImport ? 0 : 1)) {
      return null;
    }
    if (records.length > 1) {
      return 'duplicated';
    }
    const isConflictCopy = records[0].originalEventId !== null;
    if (isUntouchedImport) {
      return isConflictCopy ? 'a conflict copy although it is an untouched import' : null;
    }
    return claims.length === 0 && !isConflictCopy ? 'current although superseded' : null;
  }

  function listViolations(finalRecords) {
    return [...versionsByTitle].flatMap(([title, version]) => {
      const records = finalRecords.filter(record => record.title === title);
      const violation = findViolation(version, records);
      return violation ? `${title} is ${violation}` : [];
    });
  }

  return { createVersion, allowVersionInAccount, addClaim, overruleClaims, listLeakedTitles, listViolations };
}
