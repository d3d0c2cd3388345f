/** The same keys as the English text, so that a missing translation fails the type check. */
export type Translation<English> = {
  [Key in keyof English]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
