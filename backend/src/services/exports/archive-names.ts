import path from 'node:path';

/** Keeps a name within 255 bytes of UTF-8, and an extracted path within Windows' 260 characters. */
const MAX_NAME_CODE_POINTS = 50;
const FORBIDDEN_CHARACTERS = /[<>:"/\\|?*\s\p{Cc}\p{Cs}\p{Cn}\p{Bidi_Control}]+/gu;

/** `prefix` rules out names that are empty, hidden, relative or reserved by Windows, such as CON. */
function createSafeName(prefix: string, userText: string): string {
  const name = `${prefix} ${userText}`.replace(FORBIDDEN_CHARACTERS, ' ');
  return [...name]
    .slice(0, MAX_NAME_CODE_POINTS)
    .join('')
    .replace(/[. ]+$/, '');
}

/** The name of the ZIP file, without its extension, and of the directory at its root. */
export function getArchiveName(eventTitle: string): string {
  return createSafeName('Everyroll', eventTitle);
}

/**
 * Returns a function that gives each file a unique path. `subEvents` are numbered in the order
 * given, which also separates names that a file system would treat as equal.
 */
export function createPathAllocator(rootName: string, subEvents: { id: string; name: string }[]) {
  const directoryNames = new Map<string | null, string>(
    subEvents.map(({ id, name }, index) => [
      id,
      createSafeName(String(index + 1).padStart(2, '0'), name),
    ]),
  );
  const useCounts = new Map<string, number>();

  return function allocatePath(subEventId: string | null, fileName: string): string {
    const useCount = (useCounts.get(fileName) ?? 0) + 1;
    useCounts.set(fileName, useCount);
    const { name, ext: extension } = path.posix.parse(fileName);
    const uniqueName = useCount === 1 ? fileName : `${name} (${useCount})${extension}`;
    return path.posix.join(rootName, directoryNames.get(subEventId) ?? '', uniqueName);
  };
}
