export const LANGUAGES = ['bs', 'en'] as const;
export type Language = (typeof LANGUAGES)[number];

/** One text in every language of the product. */
export type Localized = Readonly<Record<Language, string>>;

/** Croatian, Serbian and Montenegrin readers get Bosnian; everyone else gets English. */
export function languageFor(localeTag: string | null | undefined): Language {
  return /^(bs|hr|sr|cnr|sh)\b/i.test(localeTag ?? '') ? 'bs' : 'en';
}

/** The Bosnian form that follows `count`: 1 soba, 2 sobe, 5 soba, and 1,5 sobe. */
export function bosnianPlural(count: number, one: string, few: string, many: string): string {
  if (!Number.isInteger(count)) return few;
  const lastDigit = count % 10;
  if (Math.floor(count / 10) % 10 === 1 || lastDigit === 0 || lastDigit > 4) return many;
  return lastDigit === 1 ? one : few;
}
