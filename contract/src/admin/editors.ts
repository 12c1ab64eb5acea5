import { z } from "zod";
import { isPlainText, tidyLine } from "../text.ts";

export const PASSWORD_MIN_LENGTH = 12;
const PASSWORD_MAX_LENGTH = 200;

/** Every change carries this header. A browser lets no other site add it to a request. */
export const OFFICE_HEADER = "x-machiayumi-office";

const email = z.string().overwrite(tidyLine).toLowerCase().min(1).max(254).check(z.email());
// A Japanese keyboard left in full-width mode still types the same password.
const password = z.string().normalize("NFKC").max(PASSWORD_MAX_LENGTH);
const newPassword = password.min(PASSWORD_MIN_LENGTH);

export const credentialsSchema = z.object({ email, password: password.min(1) });
export type Credentials = z.infer<typeof credentialsSchema>;

export const newEditorSchema = z.object({
  name: z.string().overwrite(tidyLine).min(1).max(50).refine(isPlainText, "bad_character"),
  email,
  password: newPassword,
});
export type NewEditor = z.infer<typeof newEditorSchema>;

export const passwordResetSchema = z.object({ password: newPassword });

export const passwordChangeSchema = z.object({ currentPassword: password.min(1), password: newPassword });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

export interface Editor {
  id: string;
  name: string;
  email: string;
}

export interface ListedEditor extends Editor {
  lastSignInAt: string | null;
}
