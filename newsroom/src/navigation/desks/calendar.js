export const calendarDesks = [];
