import { clamp } from 'es-toolkit/math/clamp';
import { compact } from 'es-toolkit/array/compact';
import { useRouter } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';

import { KeepsakeImage } from '@/features/images';
import { Avatar } from '@/shared/components/Avatar';
import { ListRow } from '@/shared/components/ListRow';
import { commonStrings } from '@/shared/strings/common';
import { memoryTileStrings } from '@/shared/strings/memoryTile';
import { peopleStrings } from '@/shared/strings/people';
import { spacing } from '@/shared/theme/tokens';

import type { PersonSummary } from '../types';

const MIN_COVER_SIZE = 38;
const MAX_COVER_SIZE = 64;
/** The width that the avatar and a typical name need at font scale 1. */
const RESERVED_WIDTH = 192;

export function PersonRow({ person, width }: { person: PersonSummary; width: number }): ReactNode {
  const router = useRouter();
  const { fontScale } = useWindowDimensions();
  const coverSize = clamp(width / 9, MIN_COVER_SIZE, MAX_COVER_SIZE);
  const coverCount = Math.max(
    0,
    Math.floor((width - RESERVED_WIDTH * fontScale) / (coverSize + spacing.xxs)),
  );
  const subtitle = compact([
    person.memoryCount > 0
      ? commonStrings.formatMemoryCount(person.memoryCount)
      : peopleStrings.noMemories,
    person.isExample && memoryTileStrings.example,
  ]).join(' · ');

  return (
    <ListRow
      aria-label={`${person.name}, ${subtitle}`}
      title={person.name}
      titleVariant="itemTitle"
      subtitle={subtitle}
      leading={<Avatar name={person.name} />}
      accessory={
        <View aria-hidden style={[styles.covers, { minHeight: coverSize * 1.25 }]}>
          {person.covers.slice(0, coverCount).map((cover, index) => (
            // An id as the key would stop FlashList from recycling the image.
            <KeepsakeImage
              key={index}
              image={cover}
              resolution="thumbnail"
              maxWidth={coverSize}
              maxHeight={coverSize}
            />
          ))}
        </View>
      }
      onPress={() =>
        router.navigate({ pathname: '/people/[personId]', params: { personId: person.id } })
      }
      style={{ width }}
    />
  );
}

const styles = StyleSheet.create({
  covers: { flexDirection: 'row', alignItems: 'center', gap: spacing.xxs },
});
