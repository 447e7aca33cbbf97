export const horoscopeSubject = {};
