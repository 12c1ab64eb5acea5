import type { Language, PushAddress } from "@machiayumi/contract";
import type { Generated, GeneratedAlways } from "kysely";

declare module "../database/database.ts" {
  interface Tables {
    walkers: {
      /** See `walkerIdOf`. */
      id: string;
      nickname: string;
      /** Nicknames that staff have reset, which this walker cannot take again. */
      barredNicknames: Generated<string[]>;
      rankingOptOut: Generated<boolean>;
      excludedAt: Date | null;
      /** Neither opted out nor excluded. */
      isRanked: GeneratedAlways<boolean>;
      language: Generated<Language>;
      createdAt: Date;
    };
    deletedWalkers: { id: string; deletedAt: Date };
    pushAddresses: PushAddress & { walkerId: string };
  }
}
