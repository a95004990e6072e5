import { Directory, Paths } from 'expo-file-system';

/** Where exported PDFs wait for the app that they were shared with: all of them, or one owner's. */
export function exportsFolder(owner?: string): Directory {
  return new Directory(Paths.cache, 'exports', ...(owner ? [owner] : []));
}

/** Removes one child's exported files from this device, or everyone's. */
export async function forgetExports(childId?: string): Promise<void> {
  // expo-print writes here first, so a report stays behind if the app is killed before it is moved.
  const unfinished = new Directory(Paths.cache, 'Print');
  for (const folder of [exportsFolder(childId), unfinished]) {
    if (folder.exists) folder.delete();
  }
}
