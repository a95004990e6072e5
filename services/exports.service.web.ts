/** A browser keeps no exported file: printing goes through its own dialog, and a download is the user's. */
export async function forgetExports(_childId?: string): Promise<void> {}
