const EXCERPT_LENGTH = 60;

export function fillMessage(message: string, values: Partial<Record<string, string | number>>): string {
  return message.replace(/\{\{(\w+)\}\}/g, (_, name: string) => String(values[name]));
}

/** Enough of a file's text to find it again, on one line and safe to print. */
export function excerpt(text: string): string {
  const start = text.length > EXCERPT_LENGTH ? `${text.slice(0, EXCERPT_LENGTH)}…` : text;
  return start.replace(/\p{Cc}/gu, " ").toWellFormed();
}
