/** Creates a breaking news story through the desk API and returns it. */
export async function publishBreakingNews(editor, fields) {
  const story = {
    title: 'Airport closed by fog',
    summary: 'Flights resume at noon.',
    category: 'national',
    language: 'en',
    sourceName: 'Sarsarti desk',
    status: 'published',
    isBreaking: true,
    ...fields,
  };
  return (await editor.post('/desk/stories', story).expect(201)).body;
}
