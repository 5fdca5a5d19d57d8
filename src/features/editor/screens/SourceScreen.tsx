import Camera from 'lucide-react-native/icons/camera';
import Images from 'lucide-react-native/icons/images';
import { useState, type ReactNode } from 'react';

import { MAX_IMAGE_COUNT } from '@/features/memories/schema';
import { ListRow } from '@/shared/components/ListRow';
import { SheetPanel } from '@/shared/components/SheetPanel';
import { Toggle } from '@/shared/components/Toggle';
import { useGoBack } from '@/shared/hooks/useGoBack';
import { editorStrings } from '@/shared/strings/editor';

import { SourceOption } from '../components/SourceOption';
import { useChooseSource } from '../hooks/useChooseSource';
import { useDraft } from '../hooks/useDraft';
import { getRemainingImageCount } from '../utils/draftContent';

const strings = editorStrings.source;

/** Starts a new memory, or adds images to the draft `draftId`. */
export function SourceScreen({ draftId }: { draftId?: string }): ReactNode {
  const goBack = useGoBack();
  const draft = useDraft(draftId ?? '');
  const [isBatch, setIsBatch] = useState(false);
  const chooseSource = useChooseSource(draft?.id, isBatch);
  const remainingCount = draft ? getRemainingImageCount(draft) : MAX_IMAGE_COUNT;

  return (
    <SheetPanel visible title={draft ? strings.existingTitle : strings.newTitle} onClose={goBack}>
      <SourceOption
        icon={Camera}
        label={strings.camera}
        hint={isBatch ? strings.batchCameraHint : strings.cameraHint}
        onPress={() => chooseSource('camera')}
      />
      <SourceOption
        icon={Images}
        label={strings.library}
        hint={isBatch ? strings.batchLibraryHint : strings.formatLibraryHint(remainingCount)}
        onPress={() => chooseSource('library')}
      />
      {!draft && (
        <ListRow
          title={strings.batch}
          titleVariant="body"
          titleColor="textSecondary"
          hasDivider={false}
          accessory={<Toggle label={strings.batch} value={isBatch} onValueChange={setIsBatch} />}
        />
      )}
    </SheetPanel>
  );
}
