import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import Gift from 'lucide-react-native/icons/gift';
import Heart from 'lucide-react-native/icons/heart';
import HeartOff from 'lucide-react-native/icons/heart-off';
import Mail from 'lucide-react-native/icons/mail-open';
import Send from 'lucide-react-native/icons/send';
import Tag from 'lucide-react-native/icons/tag';
import Trash from 'lucide-react-native/icons/trash-2';
import UsersRound from 'lucide-react-native/icons/users-round';
import { useState, type ReactNode } from 'react';

import { DetailPickers, type PickerField } from '@/features/editor';
import { EMPTY_DETAILS } from '@/features/memories/schema';
import { ActionBar } from '@/features/navigation';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { bulkEditStrings as strings } from '@/shared/strings/bulkEdit';
import { commonStrings } from '@/shared/strings/common';
import { pickerStrings } from '@/shared/strings/pickers';

import { useBulkActions } from '../hooks/useBulkActions';

const { fields, date } = pickerStrings;

interface BulkEditBarProps {
  memoryIds: string[];
  /** Called after a deletion. Other changes keep the selection, so that more can follow. */
  onDone: () => void;
}

/** The actions on selected memories. It replaces the tab bar while it is mounted. */
export function BulkEditBar({ memoryIds, onDone }: BulkEditBarProps): ReactNode {
  const { isBusy, applyChange, requestDelete } = useBulkActions(memoryIds, onDone);
  const [openMenu, setOpenMenu] = useState<'people' | 'more' | null>(null);
  const [openField, setOpenField] = useState<PickerField | null>(null);

  const barActions = [
    { label: strings.people, icon: UsersRound, onPress: () => setOpenMenu('people') },
    { label: fields.occasion.label, icon: Gift, onPress: () => setOpenField('occasion') },
    { label: date.label, icon: CalendarDays, onPress: () => setOpenField('memoryDate') },
    { label: fields.tags.label, icon: Tag, onPress: () => setOpenField('tags') },
    { label: commonStrings.more, icon: Ellipsis, onPress: () => setOpenMenu('more') },
  ];
  const peopleOptions = [
    { label: fields.senders.title, icon: Send, onPress: () => setOpenField('senders') },
    { label: fields.recipients.title, icon: Mail, onPress: () => setOpenField('recipients') },
  ];
  const moreOptions = [
    {
      label: commonStrings.markTreasured,
      icon: Heart,
      onPress: () => applyChange({ treasured: true }),
    },
    {
      label: commonStrings.unmarkTreasured,
      icon: HeartOff,
      onPress: () => applyChange({ treasured: false }),
    },
    { label: commonStrings.delete, icon: Trash, isDestructive: true, onPress: requestDelete },
  ];

  return (
    <>
      <ActionBar actions={barActions} disabled={memoryIds.length === 0 || isBusy} />
      <OptionSheet
        visible={openMenu === 'people'}
        title={strings.peopleTitle}
        options={peopleOptions}
        onClose={() => setOpenMenu(null)}
      />
      <OptionSheet
        visible={openMenu === 'more'}
        title={commonStrings.formatMemoryCount(memoryIds.length)}
        options={moreOptions}
        onClose={() => setOpenMenu(null)}
      />
      <DetailPickers
        field={openField}
        details={EMPTY_DETAILS}
        cancelsOnDismiss
        onChange={applyChange}
        onClose={() => setOpenField(null)}
      />
    </>
  );
}
