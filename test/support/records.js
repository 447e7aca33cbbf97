export const getIds = (records) => records.map((record) => record.id);
