import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { DetailPickers, useRecentPeople, type PickerField } from '@/features/editor';
import { PICKER_FIELDS } from '@/features/editor/schema';
import { compareNames } from '@/features/memories/utils/labelNames';
import { Chip } from '@/shared/components/Chip';
import { ChipRow } from '@/shared/components/ChipRow';
import { IconButton } from '@/shared/components/IconButton';
import { OptionSheet } from '@/shared/components/OptionSheet';
import { batchStrings } from '@/shared/strings/batch';
import { commonStrings } from '@/shared/strings/common';
import { pickerStrings } from '@/shared/strings/pickers';
import { MAX_BAR_FONT_SCALE, spacing } from '@/shared/theme/tokens';

import type { BatchDetails } from '../hooks/useBatchDetails';
import { formatDetail, shortenName } from '../utils/formatDetail';

const strings = batchStrings.details;

function ValueChip({ details, field }: { details: BatchDetails; field: PickerField }): ReactNode {
  const label = formatDetail(details.values, field);
  const isPinned = details.pinnedFields.includes(field);

  if (label === '') return null;
  return (
    <View style={styles.value}>
      <Chip
        label={label}
        aria-label={strings.formatPin(label)}
        accessibilityHint={strings.pinHint}
        icon={isPinned ? Pin : PinOff}
        variant="highlight"
        isSelected={isPinned}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => details.togglePin(field)}
        style={styles.valueChip}
      />
      <IconButton
        icon={X}
        iconSize={16}
        label={commonStrings.formatRemove(label)}
        onPress={() => details.clearField(field)}
      />
    </View>
  );
}

/** The current item's details as chips. Pressing a chip pins its value for the next items. */
export function BatchDetailsBar({ details }: { details: BatchDetails }): ReactNode {
  const [isMenuVisible, setIsMenuVisible] = useState(false);
  const [pickerField, setPickerField] = useState<PickerField | null>(null);
  // Alphabetical, so that a save in the background does not move a chip under the finger.
  const senderNames = [...useRecentPeople('senders')].sort(compareNames).map(({ name }) => name);
  const offersSenders = details.values.senders.length === 0;

  return (
    <View style={styles.bar}>
      <ChipRow style={styles.chips}>
        {offersSenders &&
          senderNames.map((name) => (
            <Chip
              key={name}
              label={shortenName(name, senderNames)}
              maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
              aria-label={commonStrings.formatFrom(name)}
              onPress={() => details.changeValues({ senders: [name] })}
            />
          ))}
        {offersSenders && (
          <Chip
            label={pickerStrings.fields.senders.title}
            maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
            onPress={() => setPickerField('senders')}
          />
        )}
        {PICKER_FIELDS.map((field) => (
          <ValueChip key={field} details={details} field={field} />
        ))}
      </ChipRow>
      <Chip
        icon={Plus}
        label={strings.open}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
        onPress={() => setIsMenuVisible(true)}
      />
      <OptionSheet
        visible={isMenuVisible}
        title={strings.title}
        options={PICKER_FIELDS.map((field) => ({
          label:
            field === 'memoryDate' ? pickerStrings.date.label : pickerStrings.fields[field].label,
          value: formatDetail(details.values, field),
          onPress: () => setPickerField(field),
        }))}
        onClose={() => setIsMenuVisible(false)}
      />
      <DetailPickers
        field={pickerField}
        details={details.values}
        onChange={details.changeValues}
        onClose={() => setPickerField(null)}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: spacing.page,
    paddingBottom: spacing.xxs,
  },
  chips: { flexGrow: 1, flexShrink: 1, flexBasis: 0, marginRight: spacing.xs },
  value: { flexDirection: 'row', alignItems: 'center', marginRight: -spacing.xs },
  valueChip: { maxWidth: 220 },
});
