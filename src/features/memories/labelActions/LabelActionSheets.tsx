import Merge from 'lucide-react-native/icons/merge';
import Pencil from 'lucide-react-native/icons/pencil';
import Trash from 'lucide-react-native/icons/trash';
import { useRef, type ReactNode } from 'react';

import { Chip } from '@/shared/components/Chip';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { Sheet } from '@/shared/components/Sheet';
import { commonStrings } from '@/shared/strings/common';
import { labelActionStrings } from '@/shared/strings/labelActions';
import { MAX_BAR_FONT_SCALE } from '@/shared/theme/tokens';

import { useLabels } from '../hooks/useLabels';
import type { LabelSummary } from '../types';
import { MergeTargetList } from './MergeTargetList';
import { RenameLabelSheet } from './RenameLabelSheet';
import type { LabelActions } from './useLabelActions';
import { useLabelConfirmations } from './useLabelConfirmations';

interface LabelActionSheetsProps {
  actions: LabelActions;
  onDeleted?: () => void;
}

/** The menu, prompts and confirmations that rename, merge or delete a person, tag or occasion. */
export function LabelActionSheets(props: LabelActionSheetsProps): ReactNode {
  const { label } = props.actions;
  return label && <SelectedLabelSheets {...props} label={label} />;
}

function SelectedLabelSheets({
  actions,
  label,
  onDeleted,
}: LabelActionSheetsProps & { label: LabelSummary }): ReactNode {
  const { kind, visibleSheet, setVisibleSheet } = actions;
  const { confirmMerge, confirmDelete } = useLabelConfirmations(kind, label, onDeleted);
  const { data: labels = [] } = useLabels(kind);
  const mergeTargets = labels.filter(
    ({ id, isExample }) => id !== label.id && isExample === label.isExample,
  );
  const pendingTarget = useRef<LabelSummary | null>(null);
  const closeSheet = (): void => setVisibleSheet(null);

  function selectMergeTarget(target: LabelSummary): void {
    pendingTarget.current = target;
    closeSheet();
  }

  function confirmPendingMerge(): void {
    if (pendingTarget.current) confirmMerge(pendingTarget.current);
    pendingTarget.current = null;
  }

  const options = [
    { label: commonStrings.rename, icon: Pencil, onPress: () => setVisibleSheet('rename') },
    {
      label: labelActionStrings[kind].merge,
      icon: Merge,
      disabled: mergeTargets.length === 0,
      onPress: () => setVisibleSheet('merge'),
    },
    { label: commonStrings.delete, icon: Trash, isDestructive: true, onPress: confirmDelete },
  ];

  return (
    <>
      <OptionSheet
        visible={visibleSheet === 'menu'}
        title={label.name}
        options={options}
        onClose={closeSheet}
      />
      <RenameLabelSheet
        kind={kind}
        label={label}
        visible={visibleSheet === 'rename'}
        onNameInUse={selectMergeTarget}
        onClose={closeSheet}
        onDismissed={confirmPendingMerge}
      />
      <Sheet
        size="tall"
        visible={visibleSheet === 'merge'}
        title={labelActionStrings.mergeInto}
        action={
          <Chip
            label={commonStrings.cancel}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onPress={closeSheet}
          />
        }
        onClose={closeSheet}
        onDismissed={confirmPendingMerge}
      >
        <MergeTargetList kind={kind} targets={mergeTargets} onSelect={selectMergeTarget} />
      </Sheet>
    </>
  );
}
