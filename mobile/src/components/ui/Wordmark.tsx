import { BRAND_MARK } from '@everyroll/contract/brand';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Path, Rect } from 'react-native-svg';

import { AppText } from './AppText';

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <View style={styles.wordmark}>
      <Svg aria-hidden width={34} height={34} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={BRAND_MARK.tileRadius} fill={BRAND_MARK.tileColor} />
        <Path
          d={BRAND_MARK.path}
          fill="none"
          stroke={BRAND_MARK.strokeColor}
          strokeWidth={BRAND_MARK.strokeWidth}
          strokeLinecap="round"
          strokeLinejoin="round"
        />
      </Svg>
      <AppText variant="title">{t('appName')}</AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  wordmark: { flexDirection: 'row', alignItems: 'center', gap: 10 },
});
