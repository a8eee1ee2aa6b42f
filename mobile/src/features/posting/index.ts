export { DraftList } from './components/DraftList';
export { PostingLayout } from './components/PostingLayout';
export { PublishedScreen } from './components/PublishedScreen';
export { StartScreen } from './components/StartScreen';
export { StepScreen } from './components/StepScreen';
export { startPosting } from './startPosting';
