/** Makes it a type error for English to lack a Japanese key, or to have one more. */
export function defineTexts<Shape>(texts: { ja: Shape; en: NoInfer<Shape> }) {
  return texts;
}
