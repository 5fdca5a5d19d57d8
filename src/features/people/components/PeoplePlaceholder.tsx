import UsersRound from 'lucide-react-native/icons/users-round';
import type { ReactNode } from 'react';

import type { PagedList } from '@/lib/query/usePagedArchiveQuery';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { Notice } from '@/shared/components/Notice';
import { peopleStrings } from '@/shared/strings/people';

import { PeopleSkeleton } from './PeopleSkeleton';

interface PeoplePlaceholderProps {
  list: PagedList<unknown>;
  isFiltered: boolean;
  onClearFilter: () => void;
}

/** The loading, error and empty states of the People list. */
export function PeoplePlaceholder({
  list,
  isFiltered,
  onClearFilter,
}: PeoplePlaceholderProps): ReactNode {
  if (list.error)
    return <ErrorState error={list.error} title={peopleStrings.errorTitle} onRetry={list.retry} />;
  if (!list.items) return <PeopleSkeleton />;
  // A notice stays visible above the keyboard, where a centred message would not.
  if (isFiltered) {
    return (
      <Notice
        message={peopleStrings.noMatch}
        action={{ label: peopleStrings.showEveryone, onPress: onClearFilter }}
      />
    );
  }
  return (
    <EmptyState
      icon={UsersRound}
      title={peopleStrings.emptyTitle}
      message={peopleStrings.emptyMessage}
    />
  );
}
