const VIDEO_FRAME_RATE = 15;
const ZOOM_PER_SECOND = 0.04;

export function createCanvas(width: number, height: number): CanvasRenderingContext2D {
  const canvas = Object.assign(document.createElement('canvas'), { width, height });
  const context = canvas.getContext('2d');
  if (!context) throw new Error('The canvas has no 2d context');
  return context;
}

export async function loadImage(uri: string): Promise<HTMLImageElement> {
  const image = Object.assign(new Image(), { src: uri });
  await image.decode();
  return image;
}

/** Fills the canvas with the centre of `image`. */
export function drawCover(
  context: CanvasRenderingContext2D,
  image: HTMLImageElement | ImageBitmap,
  zoom = 1,
) {
  const { canvas } = context;
  const scale = zoom * Math.max(canvas.width / image.width, canvas.height / image.height);
  const width = image.width * scale;
  const height = image.height * scale;
  context.drawImage(image, (canvas.width - width) / 2, (canvas.height - height) / 2, width, height);
}

export function copyToCanvas(image: HTMLImageElement | ImageBitmap): CanvasRenderingContext2D {
  const context = createCanvas(image.width, image.height);
  drawCover(context, image);
  return context;
}

/** Encodes a JPEG whose bytes are unique, as a camera's are, through a random comment segment. */
export async function capturePhoto(image: HTMLImageElement): Promise<Blob> {
  const { canvas } = copyToCanvas(image);
  const jpeg = await (await fetch(canvas.toDataURL('image/jpeg', 0.92))).blob();
  const comment = crypto.randomUUID();
  const commentHeader = Uint8Array.of(0xff, 0xfe, 0, comment.length + 2);
  return new Blob([jpeg.slice(0, 2), commentHeader, comment, jpeg.slice(2)], { type: jpeg.type });
}

export const VIDEO_SIZE = { width: 480, height: 640 };

/** Records a slow zoom into `image` until `stopRequest` resolves. */
export async function captureVideo(
  image: HTMLImageElement,
  stopRequest: Promise<unknown>,
): Promise<Blob> {
  const context = createCanvas(VIDEO_SIZE.width, VIDEO_SIZE.height);
  const type = MediaRecorder.isTypeSupported('video/mp4') ? 'video/mp4' : 'video/webm';
  const recorder = new MediaRecorder(context.canvas.captureStream(), { mimeType: type });
  const recording = new Promise<Blob>((resolve) => {
    recorder.ondataavailable = (event) => resolve(event.data);
  });
  const firstFrame = new Promise((resolve) => (recorder.onstart = resolve));
  const startTime = performance.now();
  const timer = setInterval(() => {
    drawCover(context, image, 1 + (ZOOM_PER_SECOND * (performance.now() - startTime)) / 1000);
  }, 1000 / VIDEO_FRAME_RATE);
  recorder.start();
  await Promise.all([firstFrame, stopRequest]);
  recorder.stop();
  clearInterval(timer);
  return new Blob([await recording], { type });
}
