import type { PrayerScript } from '../../types/prayer';
import { convertToGujarati } from './gujarati';

/** Returns `romanText`, which has its vowels marked, in `script`. */
export function convertScript(romanText: string, script: PrayerScript): string {
  switch (script) {
    case 'roman':
      return romanText;
    case 'plainRoman':
      return romanText.replace(/[āã]/g, 'a').replace(/[ĀÃ]/g, 'A');
    case 'gujarati':
      return convertToGujarati(romanText);
  }
}
