export const printable = {} as const;
