export async function startSourceServer() {
  return { environment: {}, stop() {} };
}
