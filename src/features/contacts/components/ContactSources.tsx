import BookUser from 'lucide-react-native/icons/book-user';
import History from 'lucide-react-native/icons/history';
import { useState } from 'react';
import { Linking } from 'react-native';

import type { PartyRole } from '@/api/generated/api.schemas';
import { Banner, Button, Row } from '@/components/ui';
import { getDevice, type PickedContact } from '@/device';

import { EarlierContactsSheet } from './EarlierContactsSheet';

export type ContactDetails = PickedContact & { role?: PartyRole };

/** Offers the phone's contacts and those of the agent's earlier transactions. */
export function ContactSources({ onPick }: { onPick: (contact: ContactDetails) => void }) {
  const [isDenied, setIsDenied] = useState(false);
  const [isChoosingEarlier, setIsChoosingEarlier] = useState(false);

  async function pickFromPhone() {
    const result = await getDevice().pickContact();
    setIsDenied(result === 'denied');
    if (typeof result !== 'string') onPick(result);
  }

  function pickEarlierContact(contact: ContactDetails) {
    setIsChoosingEarlier(false);
    onPick(contact);
  }

  return (
    <>
      <Row>
        <Button compact fill variant="secondary" icon={BookUser} label="From phone" onPress={pickFromPhone} />
        <Button
          compact
          fill
          variant="secondary"
          icon={History}
          label="Used before"
          onPress={() => setIsChoosingEarlier(true)}
        />
      </Row>
      {isDenied && (
        <Banner
          tone="warning"
          title="Dormer can’t see your contacts"
          message="Allow it in Settings, or type the details below."
          action={{ label: 'Settings', onPress: () => Linking.openSettings() }}
        />
      )}
      {isChoosingEarlier && (
        <EarlierContactsSheet onPick={pickEarlierContact} onClose={() => setIsChoosingEarlier(false)} />
      )}
    </>
  );
}
