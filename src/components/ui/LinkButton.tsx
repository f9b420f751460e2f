import { Linking } from 'react-native';

import { IconButton } from './Button';
import { showFailure } from './feedback';
import type { IconComponent } from './Icon';

/** Opens a `tel:`, `sms:` or `mailto:` URL in the phone's app for it. */
export function LinkButton({ icon, label, url }: { icon: IconComponent; label: string; url: string }) {
  const openLink = () => Linking.openURL(url).catch(() => showFailure('This device has no app for that.'));
  return <IconButton icon={icon} label={label} variant="plain" color="accent" onPress={openLink} />;
}
