import { mixed, object, string } from 'yup';
import type { FamilyFunctionName } from '../../../src/features/family/familyProtocol';
import { displayNameSchema } from '../../../src/features/family/familySchemas';
import { isPlainObject } from '../../../src/features/objects';
import { parseBody } from '../requests';
import type { FamilyContext } from './familyDatabase';
import { acceptInvitation, createInvitation } from './invitations';
import { pullShares, removeShare } from './shares';

function isRevisionMap(value: unknown): value is Record<string, number> {
  return isPlainObject(value) && Object.values(value).every(Number.isSafeInteger);
}

const codeSchema = object({ code: string().defined() });
const shareIdsSchema = object({ ownerId: string().required(), followerId: string().required() });
const revisionsSchema = object({ knownRevisions: mixed({ type: 'map of integers', check: isRevisionMap }) });

/** A name is shown on one line. Firestore stores UTF-8, which cannot encode a lone surrogate. */
function parseDisplayName(body: object): string {
  return parseBody(displayNameSchema, body).displayName.replace(/\s+/g, ' ').trim().toWellFormed();
}

/** Validates `body`, and runs the function `name`. */
export async function handleFamilyRequest(
  context: FamilyContext,
  name: FamilyFunctionName,
  body: object,
): Promise<object> {
  switch (name) {
    case 'createInvitation':
      return createInvitation(context, parseDisplayName(body));
    case 'acceptInvitation':
      return acceptInvitation(context, {
        code: parseBody(codeSchema, body).code,
        displayName: parseDisplayName(body),
      });
    case 'removeShare':
      await removeShare(context, parseBody(shareIdsSchema, body));
      return {};
    case 'pullShares':
      return pullShares(context, parseBody(revisionsSchema, body).knownRevisions ?? {});
  }
}
