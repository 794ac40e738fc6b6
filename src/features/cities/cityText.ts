import type { Translator } from '../../i18n/translator';
import type { City } from '../../types/city';
import { formatList } from '../text';

/** Returns "Bhuj", or "Near Bhuj" for a position outside it. */
export function formatCityName({ name, isOutsideCity }: City, t: Translator): string {
  return isOutsideCity ? t('city.near', { city: name }) : name;
}

/** Returns "Gujarat, India" or the like. */
export function formatCityArea({ region, country }: City, t: Translator): string {
  const largerCity = region?.match(/^near (.+)/)?.[1];
  return formatList([largerCity ? t('city.near', { city: largerCity }) : region, country], t);
}
