import { atom } from "jotai";

export const toastAtom = atom<string | null>(null);
