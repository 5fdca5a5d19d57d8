export { SuggestionChips } from './components/SuggestionChips';
