export const TONE_CLASSES = {
  neutral: "bg-sunken text-quiet",
  info: "bg-primary-soft text-primary",
  good: "bg-good-soft text-good",
  caution: "bg-caution-soft text-caution",
  danger: "bg-danger-soft text-danger",
};

export type Tone = keyof typeof TONE_CLASSES;
