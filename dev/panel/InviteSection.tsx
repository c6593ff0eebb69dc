import { useState } from 'react';

import { TextBox } from '@/components/ui/TextBox';

import type { SimulatedPhone } from '../phone/start-phone';
import type { SimulatorStatus } from '../simulator-status';
import { ActionButton, ControlRow, PanelSection } from './PanelControls';

interface InviteSectionProps {
  phone: SimulatedPhone;
  invites: SimulatorStatus['invites'];
}

export function InviteSection({ phone: { store, controls }, invites }: InviteSectionProps) {
  const [link, setLink] = useState('');
  return (
    <PanelSection title="Invites">
      {invites.map(({ title, inviteUrl }) => (
        <ControlRow key={inviteUrl} label={title}>
          <ActionButton
            icon="link-variant"
            label="Open link"
            accessibilityLabel={`Open the link to ${title}`}
            onPress={() => controls.openLink(inviteUrl)}
          />
          <ActionButton
            icon="qrcode"
            label="Show QR"
            accessibilityLabel={`Show the camera the QR code of ${title}`}
            onPress={() => store.setState({ qrCodeText: inviteUrl })}
          />
        </ControlRow>
      ))}
      <TextBox
        label="Link to open"
        placeholder="Paste any link and press Enter"
        isCompact
        value={link}
        onChangeText={setLink}
        onSubmitEditing={() => controls.openLink(link)}
      />
    </PanelSection>
  );
}
