import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

import { CoverScrim } from './CoverScrim';
import { EventCover } from './EventCover';
import { EventHeadline } from './EventHeadline';

interface CoverCardProps {
  event: ComponentProps<typeof EventCover>['event'] & ComponentProps<typeof EventHeadline>['event'];
  minHeight: number;
  /** A row below the headline. */
  children: ReactNode;
}

export function CoverCard({ event, minHeight, children }: CoverCardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, { minHeight }]}>
      <EventCover event={event} />
      <View style={styles.caption}>
        <CoverScrim />
        <EventHeadline event={event} />
        <View style={styles.footer}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    justifyContent: 'flex-end',
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: colors.placeholder,
  },
  caption: { padding: 24, gap: 16 },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
}));
