import { en, ru } from 'make-plural/cardinals';

/** Returns `count` followed by the English noun form for it. */
export function pluralizeEnglish(count: number, one: string, other: string): string {
  return `${count} ${en(count) === 'one' ? one : other}`;
}

/** Returns `count` followed by the Russian noun form for it. Fractions take the `few` form. */
export function pluralizeRussian(count: number, one: string, few: string, many: string): string {
  const forms = { one, few, many, other: few };
  return `${String(count).replace('.', ',')} ${forms[ru(count)]}`;
}
