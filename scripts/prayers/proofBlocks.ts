import { getGahName } from '../../src/features/calendar/parsiNames';
import { describePrayer, getPrayer, isCountedText } from '../../src/features/prayers/prayerCatalog';
import { ENGLISH_TRANSLATOR as t } from '../../src/i18n/englishTranslator';
import type { Passage, Verse } from '../../src/types/prayer';

/** One paragraph of the proof. A `note` is not recited, and a `count` is the name of a counted prayer. */
export type ProofBlock = Verse | { kind: 'note' | 'count'; text: string };

function buildNote(text: string): ProofBlock {
  return { kind: 'note', text };
}

/** Lists each variant and each repeated passage once, and only names the other prayers that `passages` refer to. */
export function listProofBlocks(passages: Passage[]): ProofBlock[] {
  return passages.flatMap((passage): ProofBlock[] => {
    switch (passage.kind) {
      case 'verse':
        return passage.isUndertone
          ? [buildNote('The next passage is said in an undertone.'), passage]
          : [passage];
      case 'instruction':
        return [buildNote(t(`prayers.instructions.${passage.id}`))];
      case 'reference': {
        const { title } = describePrayer(getPrayer(passage.textId), t);
        return isCountedText(passage.textId)
          ? [{ kind: 'count', text: `${title} (${passage.count})` }]
          : [buildNote(`Recite ${title}.`)];
      }
      case 'repetition':
        return [
          buildNote(`Recite the following ${passage.count} times.`),
          ...listProofBlocks(passage.passages),
          buildNote('End of the repeated part.'),
        ];
      case 'gahVariants':
        return [
          ...passage.variants.flatMap(variant => [
            buildNote(`In ${variant.gahIds.map(gahId => getGahName(gahId, t)).join(' or ')}:`),
            ...listProofBlocks(variant.passages),
          ]),
          buildNote(t('prayers.reading.afterVariants')),
        ];
      case 'names':
        return [buildNote(t('prayers.names.instruction'))];
    }
  });
}
