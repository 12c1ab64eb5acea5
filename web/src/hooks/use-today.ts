import { cityDateOf, type CityDate } from "@machiayumi/contract";
import { useState } from "react";

/** The city's date when the page was opened. */
export function useToday(): CityDate {
  const [today] = useState(() => cityDateOf(Date.now()));
  return today;
}
