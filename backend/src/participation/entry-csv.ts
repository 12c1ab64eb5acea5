import { type Campaign, cityDateTimeOf, isKnownEntryField, type Language } from "@machiayumi/contract";
import { answeredFields, answerOf, type Entry, type ReviewedEntry } from "@machiayumi/contract/admin/participation";
import { formatIncompletePhoneNumber } from "libphonenumber-js";
import type { CsvRows } from "../admin/csv.ts";
import { CSV_WORDS } from "./csv-words.ts";

// Quoted or not, Excel turns 007 into 7 and the house number 1-2-3 into a date.
const NUMBER_OR_DATE = /^[\d.(¥$][\d .,:/%()e+-]*$/i;
// These it leaves alone.
const POSTAL_CODE_OR_PHONE = /^(\d{3}-\d{4}|0\d-\d{4}-\d{4}|0\d{2,4}-\d{1,4}-\d{3,5})$/;

/** An answer in a form that a spreadsheet keeps as text. */
export function answerCell(field: string, answer: string): string {
  const text = field === "phone" ? formatIncompletePhoneNumber(answer, "JP") : answer;
  return NUMBER_OR_DATE.test(text) && !POSTAL_CODE_OR_PHONE.test(text) ? `'${text}` : text;
}

/** The columns that the lists of entries and of winners share. */
export function entryColumns(campaign: Campaign, entries: Entry[], language: Language) {
  const words = CSV_WORDS[language];
  const fields = answeredFields(campaign, entries);
  return {
    headings: [
      words.receipt,
      words.enteredAt,
      ...fields.map((field) => (isKnownEntryField(field) ? words.fields[field] : field)),
    ],
    cellsOf: (entry: Entry) => [
      // Bare, a receipt such as 2027-0003 could pass for a month.
      `No.${entry.receipt}`,
      cityDateTimeOf(Date.parse(entry.enteredAt)).replace("T", " "),
      ...fields.map((field) => answerCell(field, answerOf(entry, field) ?? "")),
    ],
  };
}

export function* entryRows(campaign: Campaign, entries: ReviewedEntry[], language: Language): CsvRows {
  const words = CSV_WORDS[language];
  const { headings, cellsOf } = entryColumns(campaign, entries, language);
  const sharedFields = ({ matches }: ReviewedEntry) => matches.map(({ field }) => words.fields[field]).join(" / ");
  yield [...headings, words.standing, words.matches];
  for (const entry of entries) yield [...cellsOf(entry), words.states[entry.standing], sharedFields(entry)];
}
