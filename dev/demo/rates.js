export async function seedRates() {}
