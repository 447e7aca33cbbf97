// Locators for controls in the app and the newsroom. A string `name` must match exactly.

export const getButton = (parent, name) => parent.getByRole('button', { name, exact: true });
export const getField = (parent, name) => parent.getByRole('textbox', { name, exact: true });
export const getOption = (parent, name) => parent.getByRole('radio', { name, exact: true });

export const clickButton = (parent, name) => getButton(parent, name).click();
