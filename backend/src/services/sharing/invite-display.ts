import { lightColors } from '@everyroll/contract/colors';
import { formatInviteCode } from '@everyroll/contract/rules/invite-code';
import QRCode from 'qrcode';

import type { Context } from '../../context';
import { getInviteUrl } from '../events/access-codes';

export interface InviteDisplay {
  code: string;
  qrCodeUrl: string;
}

/** An invite as people read and scan it. The QR code is dark on light in both themes. */
export async function createInviteDisplay(
  context: Context,
  event: { inviteCode: string },
): Promise<InviteDisplay> {
  const svg = await QRCode.toString(getInviteUrl(context, event), {
    type: 'svg',
    color: { dark: lightColors.text, light: lightColors.canvas },
  });
  return {
    code: formatInviteCode(event.inviteCode),
    qrCodeUrl: `data:image/svg+xml,${encodeURIComponent(svg)}`,
  };
}
