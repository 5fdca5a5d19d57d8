import type { ReactNode } from 'react';

import type { IconComponent } from '@/shared/components/Icon';
import type { LabeledAction } from '@/shared/components/LabeledAction';

import { useHiddenTabBar } from '../hooks/useHiddenTabBar';
import { BottomBar } from './BottomBar';
import { BottomBarItem } from './BottomBarItem';

interface ActionBarProps {
  actions: readonly (LabeledAction & { icon: IconComponent })[];
  disabled?: boolean;
}

/** Replaces the tab bar while it is mounted. Render it at the bottom of a tab screen, after Screen. */
export function ActionBar({ actions, disabled }: ActionBarProps): ReactNode {
  useHiddenTabBar();

  return (
    <BottomBar role="toolbar">
      {actions.map((action) => (
        <BottomBarItem key={action.label} {...action} disabled={disabled} />
      ))}
    </BottomBar>
  );
}
