import type { ja } from "./ja";

export const en: typeof ja = {
  title: "Sign in to the back office",
  tagline: "See the town on foot.",
  introduction:
    "From publishing spots and notices to drawing campaign winners, the city's walking app is run from here.",
  email: "Email address",
  password: "Password",
  submit: "Sign in",
  forgotten: "If you have forgotten your password, ask another editor to reset it.",
  expired: "Please sign in again",
  expiredHint: "Your session has ended. What you were typing is still there.",
  someoneElse: "Use another account",
  signOut: "Sign out",
  problems: {
    wrong_credentials: "The email address or the password is wrong.",
    too_many_attempts: "There have been too many failed attempts. Wait 15 minutes and try again.",
  },
};
