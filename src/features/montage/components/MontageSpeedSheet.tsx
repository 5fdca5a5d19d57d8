import Slider from '@react-native-community/slider';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { MAX_MONTAGE_SECONDS, MIN_MONTAGE_SECONDS } from '@/lib/settings/settingsStore';
import { AppText } from '@/shared/components/AppText';
import { IconButton } from '@/shared/components/IconButton';
import { PillButton } from '@/shared/components/PillButton';
import { Sheet } from '@/shared/components/Sheet';
import { commonStrings } from '@/shared/strings/common';
import { montageStrings } from '@/shared/strings/montage';
import { sizes, spacing } from '@/shared/theme/tokens';
import { useTheme } from '@/shared/theme/useTheme';

interface MontageSpeedSheetProps {
  visible: boolean;
  seconds: number;
  onChange: (seconds: number) => void;
  onClose: () => void;
}

export function MontageSpeedSheet({
  visible,
  seconds,
  onChange,
  onClose,
}: MontageSpeedSheetProps): ReactNode {
  const { colors } = useTheme();

  return (
    <Sheet
      visible={visible}
      title={montageStrings.speed}
      action={<PillButton label={commonStrings.done} onPress={onClose} />}
      onClose={onClose}
    >
      <AppText color="textSecondary">{montageStrings.formatSecondsEach(seconds)}</AppText>
      <View style={styles.row}>
        <IconButton
          icon={Minus}
          label={montageStrings.faster}
          variant="muted"
          disabled={seconds <= MIN_MONTAGE_SECONDS}
          onPress={() => onChange(seconds - 1)}
        />
        <Slider
          accessibilityLabel={montageStrings.speed}
          value={seconds}
          minimumValue={MIN_MONTAGE_SECONDS}
          maximumValue={MAX_MONTAGE_SECONDS}
          step={1}
          minimumTrackTintColor={colors.primary}
          maximumTrackTintColor={colors.border}
          thumbTintColor={colors.primary}
          onValueChange={(value) => onChange(Math.round(value))}
          style={styles.slider}
        />
        <IconButton
          icon={Plus}
          label={montageStrings.slower}
          variant="muted"
          disabled={seconds >= MAX_MONTAGE_SECONDS}
          onPress={() => onChange(seconds + 1)}
        />
      </View>
    </Sheet>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm, marginVertical: spacing.md },
  slider: { flex: 1, height: sizes.touchTarget },
});
