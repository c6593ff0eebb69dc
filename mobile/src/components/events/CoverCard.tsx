import type { ComponentProps, ReactNode } from 'react';
import { View } from 'react-native';

import { RADII } from '@/styles/metrics';
import { createStylesHook } from '@/styles/theme';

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
      <EventHeadline event={event} />
      <View style={styles.footer}>{children}</View>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  card: {
    justifyContent: 'flex-end',
    gap: 16,
    padding: 24,
    borderRadius: RADII.hero,
    overflow: 'hidden',
    backgroundColor: colors.actionBar,
  },
  footer: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: 12 },
}));
