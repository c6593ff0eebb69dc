// Each file has a prefix of its own, so that purging it also removes an interrupted write.
function getFileLocation(prefix: string) {
  return { prefix, key: `${prefix}/content.mp4` };
}

export function getSegmentLocation(eventId: string, segmentId: string) {
  return getFileLocation(`events/${eventId}/recap-segments/${segmentId}`);
}

export function getFilmLocation(eventId: string, filmId: string) {
  return getFileLocation(`events/${eventId}/recap-films/${filmId}`);
}
