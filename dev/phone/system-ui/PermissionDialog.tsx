import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Card } from '@/components/ui/Card';
import { createStylesHook } from '@/styles/theme';

import type { PermissionAnswer, PermissionName } from '../../stand-ins/phone-state';
import type { SimulatedPhone } from '../start-phone';

const QUESTIONS: Record<PermissionName, string> = {
  library: 'Allow Everyroll to access your photo library?',
  camera: 'Allow Everyroll to use the camera?',
  microphone: 'Allow Everyroll to use the microphone?',
  notifications: 'Allow Everyroll to send you notifications?',
};

export function PermissionDialog({ phone }: { phone: SimulatedPhone }) {
  const styles = useStyles();
  const [prompt, ...laterPrompts] = useStore(phone.promptStore, (state) => state.prompts);
  if (!prompt) return null;

  function submitAnswer(answer: PermissionAnswer) {
    phone.promptStore.setState({ prompts: laterPrompts });
    prompt?.resolve(answer);
  }

  return (
    <View style={[StyleSheet.absoluteFill, styles.scrim]}>
      <Card role="alertdialog" aria-label={QUESTIONS[prompt.name]} style={styles.dialog}>
        <AppText variant="cardTitle" isCentered>
          {QUESTIONS[prompt.name]}
        </AppText>
        <Button label="Allow" isCompact onPress={() => submitAnswer('granted')} />
        {prompt.name === 'library' && (
          <Button
            label="Limit access"
            variant="secondary"
            isCompact
            onPress={() => submitAnswer('limited')}
          />
        )}
        <Button
          label="Don’t allow"
          variant="secondary"
          isCompact
          onPress={() => submitAnswer('denied')}
        />
      </Card>
    </View>
  );
}

const useStyles = createStylesHook((colors) => ({
  scrim: { alignItems: 'center', justifyContent: 'center', backgroundColor: colors.scrim },
  dialog: { width: 290, backgroundColor: colors.sheet },
}));
