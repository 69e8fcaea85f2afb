import { useState, type ReactElement } from 'react';

import type { GoogleSignInResult } from '@/services/types';

import { ActionRow } from '../components/ActionRow';
import { InputRow } from '../components/InputRow';
import { RowGroup } from '../components/RowGroup';
import { SystemSheet } from '../components/SystemSheet';

import { fakeSystemSettings } from './fakeSystemSettings';

const TEST_ACCOUNTS = [
  { name: 'Mio', role: 'Member', icon: 'person-circle-outline' },
  { name: 'Kenta', role: 'Member', icon: 'person-circle-outline' },
  { name: 'premium', role: 'Subscriber', icon: 'star-outline' },
  { name: 'admin', role: 'Administrator', icon: 'shield-checkmark-outline' },
] as const;

interface AccountPickerProps {
  onClose: (result: GoogleSignInResult) => void;
}

export function AccountPicker({ onClose }: AccountPickerProps): ReactElement {
  const [typedName, setTypedName] = useState('');
  const otherName = typedName.trim();

  function selectAccount(name: string): void {
    if (name) {
      onClose({ type: 'success', idToken: `dev:${name}` });
    }
  }

  return (
    <SystemSheet
      title="Choose a test account"
      description="This stands in for Google sign-in. A new name creates a new member."
      closeLabel="Cancel"
      onClosePress={() => onClose({ type: 'cancelled' })}
    >
      <RowGroup>
        {TEST_ACCOUNTS.map(({ name, role, icon }) => (
          <ActionRow key={name} icon={icon} label={name} detail={role} onPress={() => selectAccount(name)} />
        ))}
      </RowGroup>
      <RowGroup>
        <InputRow
          icon="person-add-outline"
          label="Another name"
          autoCapitalize="none"
          autoCorrect={false}
          returnKeyType="go"
          value={typedName}
          onChangeText={setTypedName}
          onSubmitEditing={() => selectAccount(otherName)}
        />
        {otherName !== '' && (
          <ActionRow
            icon="log-in-outline"
            label={`Continue as ${otherName}`}
            onPress={() => selectAccount(otherName)}
          />
        )}
      </RowGroup>
      <RowGroup>
        <ActionRow
          icon="close-circle-outline"
          label="Refuse the sign-in"
          onPress={() => onClose({ type: 'refused' })}
        />
        <ActionRow icon="settings-outline" label="Test settings" onPress={fakeSystemSettings.open} />
      </RowGroup>
    </SystemSheet>
  );
}
