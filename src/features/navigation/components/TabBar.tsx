import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { ReactNode } from 'react';

import { HIDDEN_TAB_BAR_STYLE } from '../hooks/useHiddenTabBar';
import { tabDefinitions } from '../tabDefinitions';
import { BottomBar } from './BottomBar';
import { BottomBarItem } from './BottomBarItem';

export function TabBar({ state, descriptors, navigation }: BottomTabBarProps): ReactNode {
  const focusedKey = state.routes[state.index]?.key ?? '';
  if (descriptors[focusedKey]?.options.tabBarStyle === HIDDEN_TAB_BAR_STYLE) return null;

  function selectTab(route: (typeof state.routes)[number]): void {
    // Lists scroll to the top and nested stacks pop on the tabPress of the focused tab.
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (route.key !== focusedKey && !event.defaultPrevented)
      navigation.navigate(route.name, route.params);
  }

  return (
    <BottomBar role="tablist">
      {tabDefinitions.map(({ routeName, label, icon }) => {
        const route = state.routes.find(({ name }) => name === routeName);
        return (
          route && (
            <BottomBarItem
              key={routeName}
              role="tab"
              label={label}
              icon={icon}
              isSelected={route.key === focusedKey}
              onPress={() => selectTab(route)}
            />
          )
        );
      })}
    </BottomBar>
  );
}
