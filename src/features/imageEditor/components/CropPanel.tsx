import ChevronDown from 'lucide-react-native/icons/chevron-down';
import Scan from 'lucide-react-native/icons/scan';
import { useState, type ReactNode } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { EditedImage } from '@/features/images/types';
import { getEditedSize } from '@/features/images/utils/getEditedSize';
import { canResetCrop } from '@/features/images/utils/imageEdits';
import { Chip } from '@/shared/components/Chip';
import { ChipGroup } from '@/shared/components/ChipGroup';
import { Sheet } from '@/shared/components/Sheet';
import { TextButton } from '@/shared/components/TextButton';
import { imageEditorStrings } from '@/shared/strings/imageEditor';
import { spacing } from '@/shared/theme/tokens';

import type { CropTool } from '../hooks/useCropTool';
import { isRatioMode } from '../utils/cropEdits';
import { RatioPicker } from './RatioPicker';

const strings = imageEditorStrings.crop;
const MIN_REGULAR_SHORT_EDGE = 360;

interface CropPanelProps {
  image: EditedImage;
  cropTool: CropTool;
}

export function CropPanel({ image, cropTool }: CropPanelProps): ReactNode {
  const [isSheetVisible, setIsSheetVisible] = useState(false);
  const windowSize = useWindowDimensions();
  const isCompact = Math.min(windowSize.width, windowSize.height) < MIN_REGULAR_SHORT_EDGE;
  const { mode } = cropTool;
  const ratioName = isRatioMode(mode) ? mode : null;
  const { width, height } = getEditedSize(image);

  return (
    <>
      <ChipGroup style={isCompact ? styles.compactPanel : styles.panel}>
        <Chip
          label={strings.edges}
          icon={isCompact ? undefined : Scan}
          isSelected={mode === 'edges'}
          onPress={cropTool.selectEdges}
        />
        <Chip label={strings.free} isSelected={mode === 'free'} onPress={cropTool.selectFree} />
        <Chip
          label={ratioName ?? strings.ratio}
          aria-label={ratioName ? strings.formatRatio(ratioName) : strings.ratio}
          trailingIcon={ChevronDown}
          isSelected={ratioName !== null}
          onPress={() => setIsSheetVisible(true)}
        />
        <TextButton
          label={strings.reset}
          size="small"
          disabled={!canResetCrop(image.edits)}
          onPress={cropTool.reset}
          style={styles.resetButton}
        />
      </ChipGroup>
      <Sheet
        visible={isSheetVisible}
        title={strings.ratioTitle}
        onClose={() => setIsSheetVisible(false)}
      >
        <RatioPicker
          selectedName={ratioName}
          cropOrientation={width > height ? 'landscape' : 'portrait'}
          onSelect={(name, orientation) => {
            cropTool.selectRatio(name, orientation);
            setIsSheetVisible(false);
          }}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  panel: { paddingHorizontal: spacing.page },
  compactPanel: { paddingHorizontal: spacing.md, columnGap: spacing.xxs },
  resetButton: { marginLeft: 'auto' },
});
