import BookOpen from 'lucide-react-native/icons/book-open';
import Crop from 'lucide-react-native/icons/crop';
import RotateCwSquare from 'lucide-react-native/icons/rotate-cw-square';
import SlidersHorizontal from 'lucide-react-native/icons/sliders-horizontal';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { AppPressable, type AppPressableProps } from '@/shared/components/AppPressable';
import { AppText } from '@/shared/components/AppText';
import { Icon, type IconComponent } from '@/shared/components/Icon';
import { commonStrings } from '@/shared/strings/common';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { createThemedStyles, useStyles } from '@/shared/theme/themedStyles';
import { MAX_BAR_FONT_SCALE, radii, spacing } from '@/shared/theme/tokens';

import type { EditorTool } from '../types';

interface ToolButtonProps extends AppPressableProps {
  label: string;
  icon: IconComponent;
  isSelected?: boolean;
}

function ToolButton({ label, icon, isSelected, ...pressableProps }: ToolButtonProps): ReactNode {
  const styles = useStyles(themedStyles);
  const color = isSelected ? 'textPrimary' : 'textSecondary';
  return (
    <AppPressable
      aria-label={label}
      aria-selected={isSelected}
      {...pressableProps}
      style={[styles.button, isSelected && styles.selectedButton]}
    >
      <Icon icon={icon} color={color} />
      <AppText
        variant={isSelected ? 'label' : 'caption'}
        color={color}
        numberOfLines={1}
        maxFontSizeMultiplier={MAX_BAR_FONT_SCALE}
      >
        {label}
      </AppText>
    </AppPressable>
  );
}

interface ToolbarProps {
  selectedTool: EditorTool;
  onSelectTool: (tool: EditorTool) => void;
  onRotate: () => void;
  onDelete: () => void;
}

export function Toolbar({
  selectedTool,
  onSelectTool,
  onRotate,
  onDelete,
}: ToolbarProps): ReactNode {
  const styles = useStyles(themedStyles);

  function getToolProps(tool: EditorTool): Omit<ToolButtonProps, 'icon'> {
    return {
      label: imageEditorStrings.tools[tool],
      isSelected: tool === selectedTool,
      onPress: () => onSelectTool(tool),
    };
  }

  return (
    <View role="toolbar" style={styles.toolbar}>
      <ToolButton icon={Crop} {...getToolProps('crop')} />
      <ToolButton
        icon={RotateCwSquare}
        label={imageEditorStrings.tools.rotate}
        accessibilityHint={imageEditorStrings.rotateHint}
        onPress={onRotate}
      />
      <ToolButton icon={SlidersHorizontal} {...getToolProps('adjust')} />
      <ToolButton icon={BookOpen} {...getToolProps('role')} />
      <ToolButton icon={Trash} label={commonStrings.delete} onPress={onDelete} />
    </View>
  );
}

const themedStyles = createThemedStyles((colors) => ({
  toolbar: { flexDirection: 'row', paddingHorizontal: spacing.sm, paddingVertical: spacing.xxs },
  button: {
    flex: 1,
    alignItems: 'center',
    gap: 3,
    paddingVertical: 7,
    borderRadius: radii.control,
  },
  selectedButton: { backgroundColor: colors.surfaceMuted },
}));
