export async function seedHoroscopes() {}
