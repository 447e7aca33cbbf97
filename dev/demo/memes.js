export async function seedMemes() {}
