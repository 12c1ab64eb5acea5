import { DEFAULT_AR_RADIUS_M, type ContentItems, type ContentKind } from "@machiayumi/contract";
import { AT_ONCE, newContentId } from "@machiayumi/contract/admin/content";

export type Item = ContentItems[ContentKind];
export type FormValues = Record<string, unknown>;

const NAMED = { name: "", nameEn: "" };
const TITLED = { title: "", titleEn: "" };
const DESCRIBED = { description: "", descriptionEn: "" };

type Blank<Kind extends ContentKind> = {
  [Field in Exclude<keyof ContentItems[Kind], "id">]: ContentItems[Kind][Field] | undefined;
};

const BLANKS: { [Kind in ContentKind]: Blank<Kind> } = {
  spots: {
    ...NAMED,
    ...DESCRIBED,
    category: "facility",
    lat: undefined,
    lng: undefined,
    photoUrl: undefined,
    updatedAt: AT_ONCE,
  },
  routes: { ...NAMED, ...DESCRIBED, polyline: [], lengthM: 0, estMinutes: 1 },
  arAssets: {
    spotId: "",
    imageUrl: undefined,
    bearingDeg: undefined,
    heightM: 2,
    triggerRadiusM: DEFAULT_AR_RADIUS_M,
    infoText: "",
    infoTextEn: "",
  },
  milestones: { ...TITLED, caption: "", captionEn: "", thresholdSteps: undefined, imageUrl: undefined },
  notices: { ...TITLED, body: "", bodyEn: "", publishedAt: AT_ONCE },
  campaigns: {
    ...TITLED,
    ...DESCRIBED,
    prize: "",
    prizeEn: "",
    imageUrl: undefined,
    startsAt: "",
    endsAt: "",
    requiredSteps: undefined,
    requiredCheckins: [],
    entryFormFields: ["name", "postalCode", "address", "phone"],
  },
};

/** A new item gets its id here, so that saving again after a lost reply adds no twin. */
export function formValuesOf(kind: ContentKind, item?: Item): FormValues {
  return { id: newContentId(), ...BLANKS[kind], ...item };
}

/** English that was left blank is left out, as it is from an item that never had any. */
export function withoutBlankEnglish(values: FormValues): FormValues {
  return Object.fromEntries(Object.entries(values).filter(([field, value]) => !field.endsWith("En") || value !== ""));
}

/** The fields that differ, with their values in `after`. */
export function changesBetween(before: FormValues, after: FormValues): FormValues {
  const fields = Object.keys({ ...before, ...after }).filter((field) => field !== "updatedAt");
  const changed = fields.filter((field) => JSON.stringify(before[field]) !== JSON.stringify(after[field]));
  return Object.fromEntries(changed.map((field) => [field, after[field]]));
}
