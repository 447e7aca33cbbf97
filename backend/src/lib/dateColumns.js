// Prisma represents a DATE column as a Date at midnight UTC; the rest of the code uses YYYY-MM-DD.

export const toDateColumn = (date) => new Date(date);
export const fromDateColumn = (value) => value.toISOString().slice(0, 10);
