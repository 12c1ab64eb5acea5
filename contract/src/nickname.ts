import { z } from "zod";
import { NICKNAME_MAX_LENGTH } from "./limits.ts";
import { characterCount, isPlainText, tidyLine } from "./text.ts";

// Direction marks could turn the rest of a ranking row around.
const DIRECTION_MARK = /\p{Bidi_Control}/u;
// The last one is the blank Braille cell, which is a symbol that draws nothing.
const INVISIBLE = /[\s\p{M}\p{Cf}\p{Default_Ignorable_Code_Point}\u2800]/gu;

/** Its error messages are stable codes, which the app translates. */
export const nicknameSchema = z
  .string()
  .overwrite(tidyLine)
  .refine((name) => name.replace(INVISIBLE, "") !== "", "nickname_empty")
  .refine((name) => characterCount(name) <= NICKNAME_MAX_LENGTH, "nickname_too_long")
  .refine((name) => isPlainText(name) && !DIRECTION_MARK.test(name), "nickname_bad_character");

export function randomNickname(): string {
  return `Walker${Math.floor(1000 + Math.random() * 9000)}`;
}
