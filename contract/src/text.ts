export const LANGUAGES = ["ja", "en"] as const;
export type Language = (typeof LANGUAGES)[number];

/** Counts code points, because Hermes has no Intl.Segmenter and the phone and the server must agree. */
export function characterCount(text: string): number {
  return Array.from(text).length;
}

/** Unifies full-width and half-width forms, and reduces stray spaces to single ones inside the text. */
export function tidyLine(text: string): string {
  return text.normalize("NFKC").replace(/\s+/g, " ").trim();
}

/** PostgreSQL cannot store NUL or half of a surrogate pair, and no other control character belongs in text. */
export function isPlainText(text: string): boolean {
  return !/[\p{Cc}\p{Cs}]/u.test(text.replace(/[\t\r\n]/g, ""));
}

type English<Field extends string> = Partial<Record<`${Field}En`, string>>;

/** The English of a text field (`nameEn` for `name`) when it is wanted and written, otherwise the Japanese. */
export function textIn<Field extends string>(
  language: Language,
  item: NoInfer<Record<Field, string> & English<Field>>,
  field: Field,
): string {
  const texts: Partial<Record<string, string>> = item;
  const english = texts[`${field}En`];
  return language === "en" && english ? english : item[field];
}
