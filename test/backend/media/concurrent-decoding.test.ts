import { renderPhoto } from '@everyroll/backend/integrations/imaging/photo-rendering';
import { range } from 'es-toolkit';
import { expect, test } from 'vitest';

import { hasSharedData, resolveSharedPath } from '../../support/shared-data';

test.skipIf(!hasSharedData)(
  'damaged photos are all refused when decoded at the same time',
  async () => {
    const filePath = resolveSharedPath('media/formats/pixel-motion-photo-shortened.jpg');

    const results = await Promise.allSettled(range(30).map(() => renderPhoto(filePath)));

    expect(results.filter(({ status }) => status === 'fulfilled')).toHaveLength(0);
  },
);
