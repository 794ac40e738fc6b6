import { GUJARATI_PLACE_NAMES } from '../../data/gujaratiPlaceNames';
import type { Translator } from '../../i18n/translator';
import type { City } from '../../types/city';
import { formatList } from '../text';

/** Translates the English `name` of a city, state or country. One that has no Gujarati name is unchanged. */
export function formatPlaceName(name: string, t: Translator): string {
  return t.language === 'en' ? name : (GUJARATI_PLACE_NAMES.get(name) ?? name);
}

/** Returns "Bhuj", or "Near Bhuj" for a position outside it. */
export function formatCityName({ name, isOutsideCity }: City, t: Translator): string {
  const city = formatPlaceName(name, t);
  return isOutsideCity ? t('city.near', { city }) : city;
}

/** Returns "Bhuj, India" or the like. */
export function formatCityAndCountry(city: City, t: Translator): string {
  return formatList([formatCityName(city, t), formatPlaceName(city.country, t)], t);
}

/** Returns "Gujarat, India" or the like. */
export function formatCityArea({ region = '', country }: City, t: Translator): string {
  const largerCity = region.match(/^near (.+)/)?.[1];
  const regionText = largerCity
    ? t('city.near', { city: formatPlaceName(largerCity, t) })
    : formatPlaceName(region, t);
  return formatList([regionText, formatPlaceName(country, t)], t);
}
