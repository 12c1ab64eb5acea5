import { z } from "zod";
import { characterCount, isPlainText } from "./text.ts";

/** Any other string in a campaign's `entryFormFields` is a free-text question with that label. */
export const KNOWN_ENTRY_FIELDS = ["name", "kana", "postalCode", "address", "phone", "email"] as const;
export type KnownEntryField = (typeof KNOWN_ENTRY_FIELDS)[number];

export function isKnownEntryField(field: string): field is KnownEntryField {
  return KNOWN_ENTRY_FIELDS.some((known) => known === field);
}

/** The schemas' error messages. They are stable codes, which the app translates. */
export const ENTRY_FIELD_ERRORS = [
  "required",
  "too_long",
  "bad_character",
  "bad_kana",
  "bad_postal_code",
  "bad_phone",
  "bad_email",
] as const;

export const ENTRY_FIELD_MAX_LENGTH = 200;

// These come along when a number or an address is pasted from contacts or a web page.
const PASTED_MARKS = /[\p{Bidi_Control}\u200B\uFEFF]/gu;
// Normalising would swap a variant kanji in somebody's name for the common one.
const ALL_BUT_VARIANT_KANJI = /[^\uF900-\uFAFF\u{2F800}-\u{2FA1F}]+/gu;
// A Japanese keyboard gives the long vowel mark where another gives a hyphen.
const DASHES = /[\p{Pd}−─ー]/gu;
const DASH_AFTER_NUMBER = new RegExp(`([0-9A-Z]) ?${DASHES.source} ?`, "gu");
const DASH_AFTER_KANA = new RegExp(`([ァ-ヺ])${DASHES.source}`, "gu");
const HIRAGANA_TO_KATAKANA = 0x60;

// Roman letters are for those who cannot type kana.
const READING = /^(?:[ァ-ヺ][ァ-ヾ ]*|[A-Za-z][A-Za-z .'’-]*)$/;
// Mobile and IP numbers (0X0) have eleven digits, and all others ten.
const PHONE_NUMBER = /^0(?:[1-9]0\d{8}|[1-9]{2}\d{7})$/;
// Looser than the standard, because mobile carriers once gave out addresses with doubled and trailing dots.
const EMAIL_ADDRESS = /^[\w.!#$%&'*+/=?^`{|}~-]+@(?:[a-z\d-]+\.)+[a-z\d-]{2,}$/;

function tidy(text: string): string {
  return text
    .replace(PASTED_MARKS, "")
    .replace(ALL_BUT_VARIANT_KANJI, (part) => part.normalize("NFKC"))
    .replace(/\s+/g, " ")
    .trim();
}

function toKatakana(text: string): string {
  return text
    .replace(/[ぁ-ゖゝゞ]/g, (kana) => String.fromCharCode(kana.charCodeAt(0) + HIRAGANA_TO_KATAKANA))
    .replace(DASH_AFTER_KANA, "$1ー");
}

const withoutSeparators = (text: string) => text.replace(DASHES, "").replace(/[ ().]/g, "");
const toPostalCode = (text: string) => withoutSeparators(text).replace(/^〒?(\d{3})(\d{4})$/, "$1-$2");
const toPhoneNumber = (text: string) => withoutSeparators(text).replace(/^\+810?/, "0");
const toAddress = (text: string) => text.replace(DASH_AFTER_NUMBER, "$1-");
const toEmailAddress = (text: string) =>
  text.replaceAll(" ", "").replaceAll("。", ".").replace(DASHES, "-").toLowerCase();

const answerSchema = z
  .string()
  .overwrite(tidy)
  .refine((text) => text !== "", { error: "required", abort: true })
  .refine((text) => characterCount(text) <= ENTRY_FIELD_MAX_LENGTH, { error: "too_long", abort: true })
  .refine(isPlainText, { error: "bad_character", abort: true });

const KNOWN_SCHEMAS: Record<KnownEntryField, z.ZodString> = {
  name: answerSchema,
  kana: answerSchema.overwrite(toKatakana).regex(READING, "bad_kana"),
  postalCode: answerSchema.overwrite(toPostalCode).regex(/^\d{3}-\d{4}$/, "bad_postal_code"),
  address: answerSchema.overwrite(toAddress),
  phone: answerSchema.overwrite(toPhoneNumber).regex(PHONE_NUMBER, "bad_phone"),
  email: answerSchema.overwrite(toEmailAddress).regex(EMAIL_ADDRESS, "bad_email"),
};

/** Turns what a person typed into the one form that is stored. */
export function entryFieldSchema(field: string): z.ZodString {
  return isKnownEntryField(field) ? KNOWN_SCHEMAS[field] : answerSchema;
}

/** Keeps only the fields that the campaign asks for. They are complete when `errors` is empty. */
export function readEntryFields(asked: string[], typed: Record<string, string>) {
  const typedByField = new Map(Object.entries(typed));
  const fields: Record<string, string> = {};
  const errors: { path: string; message: string }[] = [];
  for (const field of asked) {
    const answer = entryFieldSchema(field).safeParse(typedByField.get(field) ?? "");
    if (answer.success) fields[field] = answer.data;
    else errors.push(...answer.error.issues.map(({ message }) => ({ path: `fields.${field}`, message })));
  }
  return { fields, errors };
}
