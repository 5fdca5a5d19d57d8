import { useRouter } from 'expo-router';
import CirclePlay from 'lucide-react-native/icons/circle-play';
import Play from 'lucide-react-native/icons/play';
import type { ReactNode } from 'react';

import type { MemoryQuery } from '@/features/memories/types';
import { Chip } from '@/shared/components/Chip';
import { IconButton } from '@/shared/components/IconButton';
import { commonStrings } from '@/shared/strings/common';

interface PlayMontageButtonProps {
  query: MemoryQuery;
  /** Names the set in the player. */
  title: string;
  variant?: 'pill' | 'icon';
}

export function PlayMontageButton({
  query,
  title,
  variant = 'pill',
}: PlayMontageButtonProps): ReactNode {
  const router = useRouter();
  // The router percent-decodes a parameter twice, which would alter search text such as "%22".
  const queryJson = JSON.stringify(query).replaceAll('%', '\\u0025');
  const buttonProps = {
    label: commonStrings.playMontage,
    accessibilityHint: title,
    onPress: () => router.navigate({ pathname: '/montage', params: { query: queryJson, title } }),
  };

  if (variant === 'icon') return <IconButton icon={CirclePlay} {...buttonProps} />;
  return <Chip icon={Play} isIconFilled {...buttonProps} />;
}
