import { View } from 'react-native';

import { Icon, type IconComponent } from './Icon';
import { ListRow } from './List';
import { Sheet } from './Sheet';

// iOS cannot present a sheet or picker until the previous sheet has gone.
const DISMISSAL_DELAY_MS = 150;

export interface SheetAction {
  /** Needed only when two actions can have the same label. */
  id?: string;
  label: string;
  description?: string;
  icon: IconComponent;
  isDestructive?: boolean;
  onPress: () => unknown;
}

interface ActionSheetProps {
  title: string;
  /** `false` entries are skipped, for actions that depend on a condition. */
  actions: (SheetAction | false)[];
  onClose: () => void;
}

/** A menu. It closes before it runs the chosen action. */
export function ActionSheet({ title, actions, onClose }: ActionSheetProps) {
  function runAction(action: SheetAction) {
    onClose();
    setTimeout(action.onPress, DISMISSAL_DELAY_MS);
  }

  return (
    <Sheet title={title} onClose={onClose}>
      <View>
        {actions
          .filter((action) => action !== false)
          .map((action) => (
            <ListRow
              key={action.id ?? action.label}
              title={action.label}
              subtitle={action.description}
              titleColor={action.isDestructive ? 'negative' : undefined}
              leading={<Icon icon={action.icon} color={action.isDestructive ? 'negative' : 'accent'} />}
              trailing={null}
              onPress={() => runAction(action)}
            />
          ))}
      </View>
    </Sheet>
  );
}
