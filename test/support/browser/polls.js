// Locators for the app's Polls screen.

export const getChoice = (page, name) => page.getByRole('button', { name, exact: true });

/** `name` is a result's accessible name, such as "Bus, 50%, your vote". */
export const getResult = (page, name) => page.getByRole('listitem', { name, exact: true });
