import Check from 'lucide-react-native/icons/check';
import { useRef, type ReactNode } from 'react';

import { Icon, type IconComponent } from './Icon';
import type { LabeledAction } from './LabeledAction';
import { ListRow } from './ListRow';
import { Sheet } from './Sheet';

interface SheetOption extends LabeledAction {
  value?: string;
  icon?: IconComponent;
  /** Set it to true or false on every option of a single choice. */
  isSelected?: boolean;
  isDestructive?: boolean;
  disabled?: boolean;
}

interface OptionSheetProps {
  visible: boolean;
  title: string;
  options: readonly SheetOption[];
  onClose: () => void;
}

/** A list of actions or a single choice. An option's `onPress` runs after the sheet has closed. */
export function OptionSheet({ visible, title, options, onClose }: OptionSheetProps): ReactNode {
  const pendingOption = useRef<SheetOption | null>(null);

  function selectOption(option: SheetOption): void {
    pendingOption.current = option;
    onClose();
  }

  function runPendingOption(): void {
    const option = pendingOption.current;
    pendingOption.current = null;
    option?.onPress();
  }

  return (
    <Sheet visible={visible} title={title} onClose={onClose} onDismissed={runPendingOption}>
      {options.map((option, index) => {
        const color = option.isDestructive ? 'error' : 'textPrimary';
        return (
          <ListRow
            key={option.label}
            role={option.isSelected === undefined ? 'button' : 'radio'}
            aria-checked={option.isSelected}
            title={option.label}
            titleColor={color}
            value={option.value}
            leading={option.icon && <Icon icon={option.icon} size={20} color={color} />}
            accessory={option.isSelected && <Icon icon={Check} />}
            hasDivider={index < options.length - 1}
            disabled={option.disabled}
            onPress={() => selectOption(option)}
          />
        );
      })}
    </Sheet>
  );
}
