import type { CityDate } from "@machiayumi/contract";

/** What the sample content is built from, so that its dates stay current and its pictures resolve. */
export interface SampleTown {
  today: CityDate;
  /** The served path of `pictures/<name>.svg`. */
  picture: (name: string) => string;
}
