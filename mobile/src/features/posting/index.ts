export { PostScreen } from './components/PostScreen';
export { startPosting } from './startPosting';
