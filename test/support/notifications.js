import { STORY_REQUEST } from './stories.js';

/** Creates a breaking news story through the desk API and returns it. */
export async function publishBreakingNews(editor, fields) {
  const story = { ...STORY_REQUEST, isBreaking: true, ...fields };
  return (await editor.post('/desk/stories', story).expect(201)).body;
}
