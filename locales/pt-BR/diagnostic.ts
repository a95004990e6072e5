export const diagnostic = {} as const;
