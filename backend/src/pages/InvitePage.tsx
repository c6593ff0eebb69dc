/** @jsxImportSource preact */
import type { InvitePreview } from '@everyroll/contract/invites';
import { formatInviteCode } from '@everyroll/contract/rules/invite-code';
import { mdiAccountGroupOutline, mdiCalendarBlankOutline, mdiShieldCheckOutline } from '@mdi/js';

import type { Settings } from '../settings/settings';
import { Cover } from './Cover';
import type { Page } from './Document';
import type { PageFormatters } from './formatters';
import { Icon } from './Icon';

const STATUS_MESSAGES = {
  upcoming: 'Everyone’s photos will land in one album.',
  live: 'It’s happening now. Add your photos and see everyone’s.',
  ended: 'Everyone’s photos, in one album.',
};

interface InvitePageProps {
  invite: InvitePreview;
  formatters: PageFormatters;
  settings: Settings;
}

function InviteActions({ invite, settings }: InvitePageProps) {
  return (
    <div class="invite-actions">
      <a class="button primary" href={`/app/j/${invite.inviteCode}`}>
        Continue in browser
      </a>
      <a class="button" href={`everyroll://j/${invite.inviteCode}`}>
        Open in the app
      </a>
      <p class="caption">
        {invite.allowsNameOnlyGuests
          ? 'Nothing to install. Your name is all it takes.'
          : 'Nothing to install. The hosts ask guests to sign in.'}
        <br />
        Invite code <strong>{formatInviteCode(invite.inviteCode)}</strong>
      </p>
      <p class="store-links">
        {settings.APP_STORE_URL && <a href={settings.APP_STORE_URL}>Get the iPhone app</a>}
        {settings.PLAY_STORE_URL && <a href={settings.PLAY_STORE_URL}>Get the Android app</a>}
      </p>
    </div>
  );
}

export function createInvitePage(props: InvitePageProps): Page {
  const { invite, formatters, settings } = props;
  const timeRange = formatters.formatZonedTimeRange(invite);
  const body = (
    <main class="invite">
      <Cover imageUrl={invite.coverUrl} kicker="You’re invited" title={invite.title}>
        <p>
          Hosted by <bdi>{invite.hostName}</bdi>
        </p>
      </Cover>
      <div class="invite-sheet">
        <h2>{STATUS_MESSAGES[invite.status]}</h2>
        <ul class="facts">
          <li>
            <Icon path={mdiCalendarBlankOutline} />
            {timeRange}
          </li>
          <li>
            <Icon path={mdiAccountGroupOutline} />
            {formatters.formatCount(invite.memberCount, 'member')}
            {invite.isPublic && ' · Public album'}
            {invite.hasWall && ' · Live wall'}
          </li>
          <li>
            <Icon path={mdiShieldCheckOutline} />
            Joining sends nothing. You choose what to share.
          </li>
        </ul>
        <InviteActions {...props} />
      </div>
    </main>
  );
  const linkPreview = {
    origin: settings.PUBLIC_URL,
    description: `${invite.hostName} invites you to the shared album. ${timeRange}`,
    imagePath: invite.coverUrl,
  };
  return { title: invite.title, body, linkPreview };
}
