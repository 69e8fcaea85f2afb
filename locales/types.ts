/** The keys of an English catalogue without its singular forms, which Japanese does not have. */
export type JapaneseCatalog<English> = {
  [Key in keyof English as Key extends `${string}_one` ? never : Key]: English[Key] extends string
    ? string
    : JapaneseCatalog<English[Key]>;
};
