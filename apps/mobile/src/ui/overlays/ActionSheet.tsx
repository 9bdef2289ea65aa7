import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Icon } from '../content/Icon';
import { ListRow } from '../content/ListRow';
import type { Action } from '../controls/Button';
import { ModalSheet } from './ModalSheet';

export interface SheetAction extends Action {
  description?: string;
  isDestructive?: boolean;
  /** Marks the current value when the actions are alternatives. */
  isSelected?: boolean;
}

export interface ActionSheetOptions {
  title: string;
  actions: readonly SheetAction[];
}

export function ActionSheet({
  title,
  actions,
  onClose,
}: ActionSheetOptions & { onClose: () => void }) {
  return (
    <ModalSheet isOpen title={title} onClose={onClose}>
      <View>
        {actions.map((action) => (
          <ListRow
            key={action.label}
            title={action.label}
            subtitle={action.description}
            icon={action.icon}
            color={action.isDestructive ? 'danger' : 'text'}
            hasChevron={false}
            trailing={action.isSelected && <Icon icon={Check} color="primary" />}
            onPress={() => {
              onClose();
              action.onPress();
            }}
          />
        ))}
      </View>
    </ModalSheet>
  );
}
