import Mail from 'lucide-react-native/icons/mail';
import MessageSquare from 'lucide-react-native/icons/message-square';
import Phone from 'lucide-react-native/icons/phone';
import { useWindowDimensions } from 'react-native';

import type { Party } from '@/api/generated/api.schemas';
import { LinkButton, ListRow, Row } from '@/components/ui';
import { joinFacts } from '@/lib/text';
import { spacing } from '@/theme';

import { ROLE_LABELS } from '../roles';

// In points at the default text size. Below it, three buttons leave the name too little room.
const MIN_INLINE_WIDTH = 350;

export function ContactRow({ party, onPress }: { party: Party; onPress: () => void }) {
  const { name, phone, email } = party;
  const { width, fontScale } = useWindowDimensions();
  const isStacked = width / fontScale < MIN_INLINE_WIDTH;
  const buttons = (
    <Row gap="none" style={isStacked ? { marginLeft: -spacing.md } : { marginRight: -spacing.md }}>
      {phone ? <LinkButton icon={Phone} label={`Call ${name}`} url={`tel:${phone}`} /> : null}
      {phone ? <LinkButton icon={MessageSquare} label={`Text ${name}`} url={`sms:${phone}`} /> : null}
      {email ? <LinkButton icon={Mail} label={`Email ${name}`} url={`mailto:${email}`} /> : null}
    </Row>
  );
  return (
    <>
      <ListRow
        title={name}
        subtitle={joinFacts(ROLE_LABELS[party.role], party.company)}
        onPress={onPress}
        action={isStacked ? undefined : buttons}
      />
      {isStacked && buttons}
    </>
  );
}
