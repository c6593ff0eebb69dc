import { SAVED_FILE_PREFIX } from '@everyroll/contract/rules/media-formats';
import type { Asset } from 'expo-media-library/legacy';
import { Platform } from 'react-native';

import type { AssetOrigin } from '@/device/library';

const OTHER_APP_NAME_PATTERN =
  /^(WhatsApp( .+)?|Telegram( .+)?|Signal|Messenger|Messages|Viber|LINE|WeChat|WeiXin|KakaoTalk|Threema|Discord|Slack|Instagram|Facebook|Threads|Snapchat|TikTok|Twitter|X|Bluesky|Reddit|Pinterest|BeReal\.?)$/i;
const OTHER_APP_FILE_PATTERN = /^(signal-|Snapchat-|FB_IMG_|FB_VID_|received_|(IMG|VID)-\d{8}-WA)/;
/** The iOS camera writes only HEIC, JPEG, DNG and MOV files. */
const NON_IOS_CAMERA_FILE_PATTERN = /\.(png|gif|webp|avif|mp4|m4v)$/i;
const SCREEN_CAPTURE_FILE_PATTERN = /^(Screen[ _-]?(shot|record)|screen-\d{8}|RPReplay)/i;
const SCREEN_CAPTURE_DIRECTORY_PATTERN = /^Screen[ _-]?(shot|record|capture)/i;
const CAMERA_DIRECTORY_PATTERN = /camera|cam$|^raw$/i;
const NON_CAMERA_ROOT_DIRECTORIES = ['Android', 'Bluetooth', 'Documents', 'Download'];
/** Android apps save into a subdirectory of their own below these. */
const SHARED_ROOT_DIRECTORIES = ['Pictures', 'Movies'];
const ANDROID_VOLUME_PATTERN = /^file:\/\/\/storage\/(emulated\/)?[^/]+\//;

/** True for the name of an album or directory that a messaging or social app creates. */
export function isOtherAppName(name: string): boolean {
  return OTHER_APP_NAME_PATTERN.test(name);
}

/** Lists the directories between an Android volume and the file. An iOS URI has none. */
function listDirectories(uri: string): string[] {
  if (!ANDROID_VOLUME_PATTERN.test(uri)) return [];
  return uri.replace(ANDROID_VOLUME_PATTERN, '').split('/').slice(0, -1);
}

function isOtherAppFileName(fileName: string): boolean {
  if (Platform.OS === 'ios' && NON_IOS_CAMERA_FILE_PATTERN.test(fileName)) return true;
  return OTHER_APP_FILE_PATTERN.test(fileName);
}

function isOtherAppPath(directories: string[]): boolean {
  const [rootDirectory = '', subdirectory] = directories;
  if (NON_CAMERA_ROOT_DIRECTORIES.includes(rootDirectory)) return true;
  if (directories.some(isOtherAppName)) return true;
  return (
    SHARED_ROOT_DIRECTORIES.includes(rootDirectory) &&
    subdirectory !== undefined &&
    !CAMERA_DIRECTORY_PATTERN.test(subdirectory)
  );
}

export function detectOrigin(asset: Asset, isInOtherAppAlbum: boolean): AssetOrigin {
  // Despite its declared type, iOS reports null for an asset without a file name.
  const fileName = asset.filename ?? '';
  if (fileName.startsWith(SAVED_FILE_PREFIX)) return 'everyroll';

  const directories = listDirectories(asset.uri);
  const isScreenCapture =
    asset.mediaSubtypes?.includes('screenshot') ||
    SCREEN_CAPTURE_FILE_PATTERN.test(fileName) ||
    directories.some((directory) => SCREEN_CAPTURE_DIRECTORY_PATTERN.test(directory));
  if (isScreenCapture) return asset.mediaType === 'video' ? 'screen-recording' : 'screenshot';

  const isFromOtherApp =
    isInOtherAppAlbum || isOtherAppFileName(fileName) || isOtherAppPath(directories);
  return isFromOtherApp ? 'other-app' : 'camera';
}
