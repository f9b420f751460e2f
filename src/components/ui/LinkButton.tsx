import { Linking } from 'react-native';

import { IconButton } from './Button';
import { showFailure } from './feedback';
import type { IconComponent } from './Icon';

/** Opens a `tel:`, `sms:` or `mailto:` URL in the phone's app for it. */
export function openLink(url: string): Promise<unknown> {
  return Linking.openURL(url).catch(() => showFailure('This device has no app for that.'));
}

export function LinkButton({ icon, label, url }: { icon: IconComponent; label: string; url: string }) {
  return (
    <IconButton icon={icon} label={label} variant="plain" color="accent" onPress={() => openLink(url)} />
  );
}
