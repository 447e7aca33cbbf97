export { default } from './StoryArticle.jsx';
