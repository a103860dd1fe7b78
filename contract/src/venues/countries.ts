import { getCountryDataList } from 'countries-list';
import { bestMatches, wordsOf } from '../text/matching';

const COUNTRIES = getCountryDataList().map(({ iso2, iso3, name, native, currency, alias = [] }) => ({
  code: iso2 as string,
  name,
  currency: currency[0] as string | undefined,
  names: [name, native, ...alias, iso2, iso3],
}));

const bare = (name: string): string => wordsOf(name).join('');
const codeByName = new Map(COUNTRIES.flatMap(({ code, names }) => names.map((name) => [bare(name), code])));

export function countryName(code: string): string {
  return COUNTRIES.find((country) => country.code === code)?.name ?? code;
}

export function currencyOfCountry(code: string): string | undefined {
  return COUNTRIES.find((country) => country.code === code)?.currency;
}

/** The ISO code of a country as people write it: "Japan", "JPN", "U.S.A.". */
export function countryCodeOf(written: string): string | undefined {
  return codeByName.get(bare(written));
}

export function searchCountries(search: string): { code: string; name: string }[] {
  return bestMatches(COUNTRIES, search, ({ names }) => names);
}
