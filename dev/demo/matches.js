export async function seedMatches() {}

export function startDemoMatch() {
  return { stop() {} };
}
