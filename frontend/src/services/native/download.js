import { downloadFile } from '@dr.pogodin/react-native-fs';

export async function downloadToFile(url, path) {
  // The library resolves for any HTTP status.
  const { statusCode } = await downloadFile({ fromUrl: url, toFile: path }).promise;
  if (statusCode !== 200) throw new Error(`Download of ${url} returned status ${statusCode}.`);
}
