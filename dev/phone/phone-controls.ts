import { accountEndpoints } from '@everyroll/contract/accounts';
import { MINUTE_MS } from '@everyroll/contract/limits';
import type { MediaKind } from '@everyroll/contract/media';
import { toTimestamp, type Instant } from '@everyroll/contract/rules/time-range';
import { delay } from 'es-toolkit';
import decodeQrCode from 'jsqr';

import type { AssetOrigin } from '@/device/library';
import type { Runtime } from '@/services/runtime';

import { getPhoneTime } from '../stand-ins/clock';
import { addAssets, deleteAsset } from '../stand-ins/library';
import { setPermission } from '../stand-ins/permissions';
import type { PermissionName, PermissionStatus, PhoneState } from '../stand-ins/phone-state';
import { capturePhoto, captureVideo, copyToCanvas, loadImage } from './canvas';
import { importBlob } from './media-import';
import type { Credentials } from './phone-setup';
import { createSceneUri } from './sample-pictures';
import type { PhoneParts } from './simulated-device';

const SAMPLE_VIDEO_DURATION_MS = 2000;
const BACKGROUND_WINDOW_DURATION_MS = MINUTE_MS;

export interface CaptureOptions {
  kind?: MediaKind;
  /** The file's bytes. The default is a drawn scene. */
  content?: BlobPart;
  /** The default is the phone's time; null makes an asset without a capture time. */
  capturedAt?: Instant | null;
  origin?: AssetOrigin;
  /** The asset is kept only in the cloud, and never yields its bytes. */
  isUnavailable?: boolean;
}

async function captureSample(kind: MediaKind): Promise<Blob> {
  const image = await loadImage(createSceneUri());
  return kind === 'photo'
    ? capturePhoto(image)
    : captureVideo(image, delay(SAMPLE_VIDEO_DURATION_MS));
}

/** What a person can do to a phone from outside the app. The panel and the tests both use it. */
export function createPhoneControls(parts: PhoneParts, runtime: Runtime) {
  const { store, browser, notifier, links } = parts;

  /** Adds an asset to the camera roll, as the system camera does, and resolves to its id. */
  async function captureAsset(options: CaptureOptions): Promise<string> {
    const { kind = 'photo', content, capturedAt = getPhoneTime(store), ...fields } = options;
    const type = kind === 'photo' ? 'image/jpeg' : 'video/mp4';
    const blob = content ? new Blob([content], { type }) : await captureSample(kind);
    const asset = await importBlob(browser.files, blob);
    const creationTime = capturedAt === null ? null : toTimestamp(capturedAt);
    const [assetId = ''] = addAssets(store, [{ ...asset, ...fields, creationTime }]);
    return assetId;
  }

  /** Puts a picture in front of the camera. A QR code in the picture can be scanned. */
  async function setCameraImage(content: BlobPart) {
    const context = copyToCanvas(await createImageBitmap(new Blob([content])));
    const { width, height } = context.canvas;
    const qrCode = decodeQrCode(context.getImageData(0, 0, width, height).data, width, height);
    store.setState({
      cameraImageUri: context.canvas.toDataURL(),
      qrCodeText: qrCode?.data ?? null,
    });
  }

  async function readAppStorage(): Promise<Record<string, string | null>> {
    const keys = await browser.storage.listKeys('');
    const entries = keys.map(async (key) => [key, await browser.storage.getItem(key)] as const);
    return Object.fromEntries(await Promise.all(entries));
  }

  async function signIn(credentials: Credentials) {
    const { publicApi, startSession } = runtime;
    await startSession(await publicApi.callEndpoint(accountEndpoints.logIn, { body: credentials }));
  }

  return {
    signIn,
    captureAsset,
    setCameraImage,
    readAppStorage,
    readSecret: browser.secrets.readSecret,
    getState: () => store.getState(),
    setState: (state: Partial<PhoneState>) => store.setState(state),
    deleteAsset: (assetId: string) => deleteAsset(store, assetId),
    setPermission: (name: PermissionName, status: PermissionStatus) =>
      setPermission(store, name, status),
    runBackgroundWindow: (durationMs = BACKGROUND_WINDOW_DURATION_MS) =>
      runtime.runBackgroundWindow(AbortSignal.timeout(durationMs)),
    openLink: links.deliverLink,
    listNotifications: notifier.listDelivered,
    tapNotification: notifier.tapNotification,
  };
}
