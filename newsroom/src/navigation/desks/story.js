export const storyDesks = [];
