import { useState } from 'react';

import { IMAGE_ROLES } from '@/features/images/schema';
import type { ImageRole } from '@/features/images/types';
import type { MemoryImage } from '@/features/memories/types';

export interface CaptureStep {
  /** The role of the next capture. */
  role: ImageRole;
  /** The image that the next capture replaces. */
  replacedImage: MemoryImage | null;
  selectRole: (role: ImageRole) => void;
  startRetake: (image: MemoryImage) => void;
  /** Ends a retake, or moves to the next role. The extra role repeats. */
  advanceStep: () => void;
}

function getFirstMissingRole(images: MemoryImage[]): ImageRole {
  return IMAGE_ROLES.find((role) => images.every((image) => image.role !== role)) ?? 'extra';
}

export function useCaptureStep(initialImages: MemoryImage[]): CaptureStep {
  const [role, setRole] = useState(getFirstMissingRole(initialImages));
  const [replacedImage, setReplacedImage] = useState<MemoryImage | null>(null);

  return {
    role: replacedImage?.role ?? role,
    replacedImage,
    selectRole(selectedRole) {
      setReplacedImage(null);
      setRole(selectedRole);
    },
    startRetake: setReplacedImage,
    advanceStep() {
      if (replacedImage) setReplacedImage(null);
      else setRole(IMAGE_ROLES[IMAGE_ROLES.indexOf(role) + 1] ?? 'extra');
    },
  };
}
