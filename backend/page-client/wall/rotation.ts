/** Decides which photo comes next. It remembers only the photos of the current playlist. */
export function createRotation() {
  /** Newest first. */
  let arrivalUrls: string[] = [];
  /** The photo that has waited longest is first. */
  let cycleUrls: string[] | null = null;

  return {
    setPlaylist(photoUrls: string[]) {
      const playlistUrls = new Set(photoUrls);
      // The photos of the first playlist are not arrivals.
      cycleUrls = (cycleUrls ?? photoUrls).filter((url) => playlistUrls.has(url));
      const knownUrls = new Set(cycleUrls);
      arrivalUrls = photoUrls.filter((url) => !knownUrls.has(url));
    },
    resetPlaylist() {
      arrivalUrls = [];
      cycleUrls = null;
    },
    hasArrivals: () => arrivalUrls.length > 0,
    /** Whether a photo that `takeNextUrl` returned is still in the playlist. */
    hasUrl: (url: string) => cycleUrls?.includes(url) ?? false,
    takeNextUrl(): string | undefined {
      const url = arrivalUrls.shift() ?? cycleUrls?.shift();
      if (url) cycleUrls?.push(url);
      return url;
    },
  };
}
