/** Words of the diagnostic that have no picture. The notation is in ../notation.ts. */
export const itemWords = `
  pa-NÈ-la CÒ-la MÒ-la FI-ta FI-la CÒ-po ME-sa SA-la SA-co MA-to ta-TU ca-FÉ RU-a PI-a
`;

export const itemPseudowords = `
`;
