import { atom } from "jotai";

export const openOverlayCountAtom = atom(0);
