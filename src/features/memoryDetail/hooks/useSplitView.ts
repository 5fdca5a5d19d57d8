import { createRequiredContext } from '@/shared/utils/createRequiredContext';

interface SplitViewState {
  /** Width of the list pane, in points. */
  paneWidth: number;
  /** The memory that is open beside the list; always null on a phone. */
  activeMemoryId: string | null;
  /** Opens Memory Detail beside the list on a tablet, and as a screen on a phone. */
  openMemory: (memoryId: string) => void;
}

export const [SplitViewContext, useSplitView] =
  createRequiredContext<SplitViewState>('SplitViewContext');
