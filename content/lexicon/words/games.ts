/** Words that only the games use. The notation is in ../notation.ts. */
export const gameWords = `
`;

export const gamePseudowords = `
`;
