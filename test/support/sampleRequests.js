// Builds a valid request for any route from the route's own schemas.
import { buildRss } from './feeds.js';
import { buildCricsheetFile } from './matches.js';
import { createFieldBuilders } from './sampleRecords.js';
import { generateValue, listSchemaVariants } from './sampleValues.js';
import { requestCredential } from './signInCodes.js';
import { createImage } from './stories.js';

const toCsv = (row) => [Object.keys(row), Object.values(row).map((cell) => `"${cell}"`)].join('\n');

// `file` is data that a test can change before `serialize` turns it into the upload.
const SAMPLE_UPLOADS = {
  '/media': { file: {}, serialize: () => createImage({ width: 60, height: 40 }).png().toBuffer() },
  '/desk/imports/calendar': {
    file: { date: '2083-09-23', event: 'Fair', scope: 'national', tithi: 1 },
    serialize: toCsv,
  },
  '/desk/imports/cricsheet': { file: buildCricsheetFile(), serialize: JSON.stringify },
  '/desk/imports/feed': {
    file: {
      outlet: 'Courier',
      title: 'Bridge opens',
      summary: 'It is open.',
      link: '',
      date: '2027-01-07',
    },
    serialize: ({ outlet, title, summary, link, date }) =>
      buildRss(
        [
          `<title>${title}</title><description>${summary}</description>
          <link>${link}</link><pubDate>${date}</pubDate>`,
        ],
        { title: outlet },
      ),
  },
  '/desk/imports/horoscopes': {
    file: { date: '2083-09-23', sign: 'Leo', text: 'Rest.' },
    serialize: toCsv,
  },
  '/desk/imports/rates': {
    file: { date: '2083-09-23', currency: 'USD', unit: 1, buy: '140.10', sell: '140.70' },
    serialize: toCsv,
  },
};

/**
 * Returns `{ token, input }`. The token is a new admin's. `input` has `headers`, and whichever of
 * `params`, `query`, `body`, `file` and `form` the route reads.
 */
export async function buildSampleRequest(
  server,
  route,
  bodySchema = listSchemaVariants(route.body)[0],
) {
  const admin = await server.createUser({ role: 'admin' });
  const { paramBuilders, fieldBuilders } = await createFieldBuilders(server, admin, route);
  const input = { headers: { 'X-Device-Id': admin.deviceId } };
  if (route.method === 'post') input.headers['Idempotency-Key'] = admin.deviceId;
  if (route.params) input.params = await generateValue(route.params, paramBuilders);
  if (route.query) input.query = await generateValue(route.query, fieldBuilders);
  if (bodySchema) input.body = await generateValue(bodySchema, fieldBuilders);
  if (route.getMaxFileBytes) input.file = SAMPLE_UPLOADS[route.path].file;
  if (route.method === 'post' && route.contentType === 'text/html') {
    input.form = await requestCredential(server, admin.user.address);
  }
  return { token: admin.token, input };
}

// encodeURIComponent throws on a lone surrogate, so that is sent as the bytes it would have.
function encodeUrlValue(value) {
  return String(value).split('\ud800').map(encodeURIComponent).join('%ED%A0%80');
}

/** An array becomes a repeated key. */
function encodeFields(fields = {}) {
  return Object.entries(fields)
    .flatMap(([name, value]) =>
      [value ?? []].flat().map((item) => `${name}=${encodeUrlValue(item)}`),
    )
    .join('&');
}

async function serializeBody(route, { body, file, form }) {
  if (form) return new Blob([encodeFields(form)], { type: 'application/x-www-form-urlencoded' });
  if (route.body) return new Blob([JSON.stringify(body)], { type: 'application/json' });
  if (!file) return undefined;
  const formData = new FormData();
  formData.set('file', new Blob([await SAMPLE_UPLOADS[route.path].serialize(file)]), 'upload');
  return formData;
}

/** Returns the response's `{ status, text }`. */
export async function sendSampleRequest(serverUrl, route, { token, input }) {
  const path = route.path.replace(/:(\w+)/g, (match, name) => encodeUrlValue(input.params[name]));
  const headers = Object.entries(input.headers).map(([name, value]) => [
    name,
    encodeUrlValue(value),
  ]);
  const response = await fetch(`${serverUrl}${path}?${encodeFields(input.query)}`, {
    method: route.method.toUpperCase(),
    headers: [...headers, ['Authorization', `Bearer ${token}`]],
    body: await serializeBody(route, input),
    redirect: 'manual',
  });
  return { status: response.status, text: await response.text() };
}
