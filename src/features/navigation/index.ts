export { ActionBar } from './components/ActionBar';
export { ADD_BUTTON_CLEARANCE, AddButton } from './components/AddButton';
export { AppTabs } from './components/AppTabs';
export { useScrollActivity } from './hooks/useScrollActivity';
