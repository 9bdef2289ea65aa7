/**
 * The shape of a Korean or Japanese namespace, given the English one. Both languages have the
 * single plural category `other`, so they omit each `_one` key.
 */
export type Translation<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : Translation<English[Key]>;
};
