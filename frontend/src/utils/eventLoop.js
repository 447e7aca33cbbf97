/** Resolves in a later task, so that React first renders the updates that are already scheduled. */
export const yieldToEventLoop = () => new Promise((resolve) => setTimeout(resolve));
