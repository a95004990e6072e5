/** Words that only the stories use. The notation is in ../notation.ts. */
export const storyWords = `
`;
