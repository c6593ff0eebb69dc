/** @jsxImportSource preact */
import { mdiPrinterOutline } from '@mdi/js';

import type { EventRow } from '../db/schema/events';
import type { InviteDisplay } from '../services/sharing/invite-display';
import type { Settings } from '../settings/settings';
import { Wordmark } from './Brand';
import type { Page } from './Document';
import { EventTitle } from './EventTitle';
import type { PageFormatters } from './formatters';
import { Icon } from './Icon';

interface TableCardProps {
  event: EventRow;
  invite: InviteDisplay;
  formatters: PageFormatters;
  settings: Settings;
}

function TableCard({ event, invite, formatters, settings }: TableCardProps) {
  return (
    <article class="table-card light">
      <div>
        <p class="kicker">{formatters.formatDateRange(event)}</p>
        <EventTitle title={event.title} />
      </div>
      <img src={invite.qrCodeUrl} alt="QR code of the invite" />
      <div>
        <p class="instruction">Scan to add your photos.</p>
        <p class="caption">{`${new URL(settings.PUBLIC_URL).host}/j/${invite.code}`}</p>
      </div>
      <Wordmark />
    </article>
  );
}

export function createTableCardPage(props: TableCardProps): Page {
  const body = (
    <main class="card-page">
      <TableCard {...props} />
      <div class="print-copies">
        <TableCard {...props} />
        <TableCard {...props} />
        <TableCard {...props} />
      </div>
      <div class="card-actions">
        <button id="print" type="button" class="button primary">
          <Icon path={mdiPrinterOutline} />
          Print
        </button>
        <p class="caption">Four cards to a sheet, on A4 or Letter.</p>
      </div>
    </main>
  );
  return { title: props.event.title, body, script: 'card' };
}
