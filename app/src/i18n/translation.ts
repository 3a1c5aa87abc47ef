/** The keys of a Portuguese namespace, with any text. */
export type Translation<Texts> = {
  [Key in keyof Texts]: Texts[Key] extends string
    ? string
    : Translation<Texts[Key]>;
};
