import { useState, type ReactNode } from 'react';

import type { Draft } from '@/features/editor';
import { rotateClockwise } from '@/features/images/utils/imageEdits';

import { useCropTool } from '../hooks/useCropTool';
import { useDeleteImage } from '../hooks/useDeleteImage';
import { useImageChanges } from '../hooks/useImageChanges';
import { useLiveAdjustments } from '../hooks/useLiveAdjustments';
import { usePreviewBytes } from '../hooks/usePreviewBytes';
import { useSelectedIndex } from '../hooks/useSelectedIndex';
import type { EditorTool } from '../types';
import { AdjustPanel } from './AdjustPanel';
import { CropPanel } from './CropPanel';
import { EditorLayout } from './EditorLayout';
import { ImageStage } from './ImageStage';
import { ImageTray } from './ImageTray';
import { RolePanel } from './RolePanel';
import { Toolbar } from './Toolbar';

interface ImageEditorProps {
  /** Must hold at least one image. */
  draft: Draft;
  onAddImages: () => void;
}

export function ImageEditor({ draft, onAddImages }: ImageEditorProps): ReactNode {
  const { images } = draft.content;
  const [tool, setTool] = useState<EditorTool>('crop');
  const [selectedIndex, selectImage] = useSelectedIndex(images);
  const image = images[selectedIndex];
  const { updateEdits, setRole, reorderImages } = useImageChanges(draft.id, image.id);
  const cropTool = useCropTool(image, updateEdits);
  const adjustments = useLiveAdjustments(image.edits);
  const deleteImage = useDeleteImage(draft);
  // Preloads the image that is most likely to be selected next.
  usePreviewBytes(images.at(selectedIndex + 1) ?? image);

  const panels = {
    crop: <CropPanel image={image} cropTool={cropTool} />,
    adjust: (
      <AdjustPanel values={image.edits} adjustments={adjustments} updateEdits={updateEdits} />
    ),
    role: <RolePanel selectedRole={image.role} onSelect={setRole} />,
  };

  return (
    <EditorLayout
      renderStage={(size) => (
        <ImageStage
          key={image.id}
          image={image}
          size={size}
          adjustments={adjustments}
          cropTool={tool === 'crop' ? cropTool : null}
        />
      )}
      panel={panels[tool]}
    >
      <ImageTray
        images={images}
        selectedIndex={selectedIndex}
        onSelect={selectImage}
        onReorder={reorderImages}
        onAdd={draft.isExample ? null : onAddImages}
      />
      <Toolbar
        selectedTool={tool}
        onSelectTool={setTool}
        onRotate={() => updateEdits(rotateClockwise)}
        onDelete={() => deleteImage(image.id)}
      />
    </EditorLayout>
  );
}
