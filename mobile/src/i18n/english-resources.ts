import { accounts } from './en/accounts';
import { alerts } from './en/alerts';
import { autoSend } from './en/auto-send';
import { camera } from './en/camera';
import { chat } from './en/chat';
import { common } from './en/common';
import { device } from './en/device';
import { events } from './en/events';
import { faces } from './en/faces';
import { gallery } from './en/gallery';
import { inbox } from './en/inbox';
import { members } from './en/members';
import { recaps } from './en/recaps';
import { settings } from './en/settings';
import { sharing } from './en/sharing';
import { uploads } from './en/uploads';

export const englishResources = {
  accounts,
  alerts,
  autoSend,
  camera,
  chat,
  common,
  device,
  events,
  faces,
  gallery,
  inbox,
  members,
  recaps,
  settings,
  sharing,
  uploads,
};
