export async function seedSources() {}
