// A double of the simulator's drawing functions in dev/phone/canvas.ts.
export const VIDEO_SIZE = { width: 480, height: 640 };

export const loadImage = async () => ({ width: 640, height: 480 });
export const capturePhoto = async () => new Blob(['photo'], { type: 'image/jpeg' });

export async function captureVideo(_image: unknown, stopRequest: Promise<unknown>) {
  await stopRequest;
  return new Blob(['video'], { type: 'video/mp4' });
}
