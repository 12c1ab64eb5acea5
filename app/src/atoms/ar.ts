import { atom } from "jotai";

/** Never stored, so each launch of the app asks again. */
export const arSafetyAcceptedAtom = atom(false);
