export { InterfaceProviders } from './components/InterfaceProviders';
export { LaunchGate } from './components/LaunchGate';
export { RecoveryScreen } from './screens/RecoveryScreen';
