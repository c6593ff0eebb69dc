import { useTranslation } from 'react-i18next';

import { SwitchRow } from '@/components/ui/SwitchRow';
import { useDevice } from '@/hooks/use-runtime';

interface WifiOnlyRowProps {
  value: boolean;
  /** True when the global setting overrides this one. */
  isForced?: boolean;
  onChange: (isWifiOnly: boolean) => void;
}

/** Renders nothing on a device that cannot tell Wi-Fi from other networks. */
export function WifiOnlyRow({ value, isForced = false, onChange }: WifiOnlyRowProps) {
  const { t } = useTranslation('autoSend');
  const { network } = useDevice();
  if (!network.canDetectWifi) return null;
  return (
    <SwitchRow
      icon="wifi"
      title={t('wifiOnly.title')}
      description={t(isForced ? 'wifiOnly.globalDescription' : 'wifiOnly.description')}
      value={value || isForced}
      isDisabled={isForced}
      onChange={onChange}
    />
  );
}
