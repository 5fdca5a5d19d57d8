export { formatMemoryCaption } from './formatMemoryCaption';
export { MemoryCover } from './MemoryCover';
export { MemoryGrid } from './MemoryGrid';
export { MemoryGridSkeleton } from './MemoryGridSkeleton';
export { MemoryTileRow } from './MemoryTileRow';
export { PagedListFooter } from './PagedListFooter';
export { useRevealMemory } from './useRevealMemory';
export { useTileLayout, type TileLayout } from './useTileLayout';
