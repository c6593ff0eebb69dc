import { StyleSheet } from 'react-native';

import { Skeleton, SkeletonBlock } from '@/components/ui/Skeleton';

const BUBBLE_SHAPES = [
  { width: '62%', height: 64 },
  { width: '44%', height: 44, alignSelf: 'flex-end' },
  { width: '72%', height: 64 },
  { width: '54%', height: 44, alignSelf: 'flex-end' },
] as const;

export function ChatSkeleton() {
  return (
    <Skeleton style={styles.skeleton}>
      {BUBBLE_SHAPES.map((shape) => (
        <SkeletonBlock key={shape.width} style={[styles.bubble, shape]} />
      ))}
    </Skeleton>
  );
}

const styles = StyleSheet.create({ skeleton: { marginTop: 'auto' }, bubble: { borderRadius: 22 } });
