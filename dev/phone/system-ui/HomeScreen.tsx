import { useState } from 'react';
import { Image, StyleSheet, View } from 'react-native';

import { Button } from '@/components/ui/Button';

import { createSceneUri } from '../sample-pictures';
import type { SimulatedPhone } from '../start-phone';

/** Covers the app while it is in the background. */
export function HomeScreen({ phone }: { phone: SimulatedPhone }) {
  const [wallpaperUri] = useState(createSceneUri);
  return (
    <View style={[StyleSheet.absoluteFill, styles.screen]}>
      <Image source={{ uri: wallpaperUri }} style={StyleSheet.absoluteFill} />
      <Button
        label="Open Everyroll"
        icon="image-multiple-outline"
        onPress={() => phone.store.setState({ isForeground: true })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  screen: {
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingBottom: 72,
    backgroundColor: '#0F172A',
  },
});
