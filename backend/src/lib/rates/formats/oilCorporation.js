// Nepal Oil Corporation's prices: the whole history of several depots, paged, in no fixed order.
import { z } from 'zod';
import { listRateItems } from '@sarsarti/rules/rates/catalog.js';
import { SourceError } from '../../sources/sourceError.js';
import { sourcePriceSchema, sourceTimeSchema } from './fields.js';

const DEPOT_NAME = 'Kathmandu';

const nameSchema = z.string().trim().toLowerCase();

const rowSchema = z.object({
  price: sourcePriceSchema,
  price_date: sourceTimeSchema,
  fuel_type: z.object({ slug: nameSchema }).nullable(),
  location: z.object({ name: nameSchema }).nullable(),
});

function readNewestPrice(newestRowsFirst, { code, label }) {
  const row = newestRowsFirst.find((candidate) => candidate.fuel_type?.slug === code);
  if (!row) throw new SourceError(`${label} has no price for ${DEPOT_NAME}.`);
  return { code, price: row.price, effectiveAt: row.price_date };
}

export const oilCorporationFormat = {
  kind: 'fuel',
  isMatch: (body) => body?.data?.[0]?.fuel_type !== undefined,
  pageSchema: z.object({
    data: z.array(rowSchema),
    // The service's `total` is wrong, so only this flag tells whether another page follows.
    pagination: z.object({ has_more_pages: z.boolean() }).optional(),
  }),
  buildQuery: ({ pageNumber }) => ({ page: pageNumber }),
  hasNextPage: ({ pagination }) => pagination?.has_more_pages,
  readPages(pages) {
    const depotRows = pages
      .flatMap((page) => page.data)
      .filter((row) => row.location?.name === DEPOT_NAME.toLowerCase())
      .sort((first, second) => second.price_date - first.price_date);
    return listRateItems('fuel').map((item) => readNewestPrice(depotRows, item));
  },
};
