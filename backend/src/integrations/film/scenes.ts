import type { Size } from '../imaging/imaging';

export const BEATS_PER_BAR = 4;
/** The length of the title plate and of the soundtrack's introduction. */
export const OPENING_BEAT_COUNT = 6;
/** The length of the end plate and of the soundtrack's last chord. */
export const CLOSING_BEAT_COUNT = 6;

interface SceneItem extends Size {
  id: string;
}

export interface PlateScene {
  type: 'plate';
  variant: 'title' | 'chapter' | 'end';
  beatCount: number;
  kicker: string;
  heading: string;
  caption: string;
}

/** One photo, or a montage of three. */
export interface PhotoScene {
  type: 'photos';
  beatCount: number;
  items: SceneItem[];
}

export interface VideoScene {
  type: 'video';
  beatCount: number;
  items: [SceneItem];
  startSec: number;
}

/** Describes a segment completely, and never refers to its neighbours, so any can follow any. */
export type Scene = PlateScene | PhotoScene | VideoScene;

export interface SceneSources {
  readPreview: (mediaId: string) => Promise<Buffer>;
  withVideoFile: <T>(mediaId: string, operation: (filePath: string) => Promise<T>) => Promise<T>;
}

export interface Rectangle extends Size {
  left: number;
  top: number;
}

/** A card or a line of text that slides in over the backdrop. Images are PNG. */
export type Layer = Rectangle & {
  /** Null for a layer that is in place from the first frame. */
  entranceFrame: number | null;
} & (
    | { type: 'text'; image: Buffer }
    | { type: 'photo'; image: Buffer; mask: Buffer; zoomDirection: 'in' | 'out' }
    | { type: 'video'; filePath: string; mask: Buffer; startSec: number }
  );

export interface Composition {
  /** A PNG as wide as the film, and higher by the distance that it scrolls. */
  backdrop: Buffer;
  scrollPixelsPerFrame: number;
  layers: Layer[];
  hasExit: boolean;
}
