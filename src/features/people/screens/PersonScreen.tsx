import { useRouter } from 'expo-router';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import UserRound from 'lucide-react-native/icons/user-round';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { LabelActionSheets, useLabel, useLabelActions } from '@/features/memories';
import { SplitView } from '@/features/memoryDetail';
import { Button } from '@/shared/components/Button';
import { EmptyState } from '@/shared/components/EmptyState';
import { ErrorState } from '@/shared/components/ErrorState';
import { IconButton } from '@/shared/components/IconButton';
import { NavigationBar } from '@/shared/components/NavigationBar';
import { commonStrings } from '@/shared/strings/common';
import { peopleStrings } from '@/shared/strings/people';

import { PersonMemories } from '../components/PersonMemories';
import { PersonSkeleton } from '../components/PersonSkeleton';

interface PersonScreenProps {
  personId: string;
  /** Replaces the return to People, for a screen that is pushed outside that tab. */
  onClose?: () => void;
}

/** After a merge, `personId` resolves to the target, so the screen goes on to show that person. */
export function PersonScreen({ personId, onClose }: PersonScreenProps): ReactNode {
  const router = useRouter();
  const { data: person, error, refetch } = useLabel('person', personId);
  const actions = useLabelActions('person');
  const closeScreen = onClose ?? (() => router.dismissTo('/people'));

  function renderContent(): ReactNode {
    if (person) return <PersonMemories key={person.id} person={person} />;
    if (error) return <ErrorState error={error} onRetry={refetch} />;
    if (person === undefined) return <PersonSkeleton />;
    return (
      <EmptyState
        icon={UserRound}
        title={peopleStrings.missingTitle}
        message={peopleStrings.missingMessage}
      >
        <Button label={commonStrings.goBack} onPress={closeScreen} />
      </EmptyState>
    );
  }

  return (
    <SplitView backLabel={person?.name}>
      <NavigationBar
        backLabel={onClose ? undefined : commonStrings.tabs.people}
        onBack={closeScreen}
      >
        {person && (
          <IconButton
            icon={Ellipsis}
            label={commonStrings.more}
            onPress={() => actions.openMenu(person)}
            style={styles.menuButton}
          />
        )}
      </NavigationBar>
      {renderContent()}
      <LabelActionSheets actions={actions} onDeleted={closeScreen} />
    </SplitView>
  );
}

// The margin aligns the icon, rather than its touch target, with the page margin.
const styles = StyleSheet.create({ menuButton: { marginRight: -10 } });
