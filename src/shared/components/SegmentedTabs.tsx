import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';

import { createThemedStyles, useStyles } from '../theme/themedStyles';
import { sizes } from '../theme/tokens';
import { AppPressable } from './AppPressable';
import { AppText } from './AppText';
import { Divider } from './Divider';

const TAB_PADDING = 11;
/** Keeps three short labels in view on a narrow screen. */
const MAX_FONT_SCALE = 1.5;

interface SegmentedTabsProps<Value> {
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedTabs<Value extends string>({
  options,
  value,
  onChange,
}: SegmentedTabsProps<Value>): ReactNode {
  const styles = useStyles(themedStyles);

  return (
    <View>
      <Divider style={styles.baseline} />
      <ScrollView
        horizontal
        role="tablist"
        alwaysBounceHorizontal={false}
        showsHorizontalScrollIndicator={false}
        keyboardShouldPersistTaps="handled"
        style={styles.tabs}
      >
        {options.map((option) => {
          const isSelected = option.value === value;
          return (
            <AppPressable
              key={option.value}
              role="tab"
              aria-label={option.label}
              aria-selected={isSelected}
              onPress={isSelected ? undefined : () => onChange(option.value)}
              style={styles.tab}
            >
              <View style={[styles.label, isSelected && styles.selectedLabel]}>
                <AppText
                  variant={isSelected ? 'button' : 'bodyMedium'}
                  color={isSelected ? 'textPrimary' : 'textSecondary'}
                  maxFontSizeMultiplier={MAX_FONT_SCALE}
                >
                  {option.label}
                </AppText>
              </View>
            </AppPressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  baseline: { position: 'absolute', left: 0, right: 0, bottom: 0 },
  tabs: { flexGrow: 0, marginHorizontal: -TAB_PADDING },
  tab: { minWidth: sizes.touchTarget, alignItems: 'flex-start', paddingHorizontal: TAB_PADDING },
  label: {
    minHeight: sizes.touchTarget,
    justifyContent: 'center',
    borderBottomWidth: 2,
    borderBottomColor: 'transparent',
  },
  selectedLabel: { borderBottomColor: colors.primary },
}));
