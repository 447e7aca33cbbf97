import { reportRequestSchema, reportStatusSchema } from '@sarsarti/rules/schemas/report.js';
import { getReportStatus, reportPost } from '../lib/community/reports.js';

export const reportRoutes = [
  {
    method: 'post',
    path: '/reports',
    summary: 'Report a post anonymously',
    permission: 'member',
    body: reportRequestSchema,
    status: 201,
    response: reportStatusSchema,
    handle: (services, { viewer, body }) => reportPost(services, { viewer, ...body }),
  },
  {
    method: 'get',
    path: '/reports/mine',
    summary: 'Get whether you have reported a post',
    permission: 'account',
    query: reportRequestSchema.pick({ postId: true }),
    response: reportStatusSchema,
    handle: (services, { viewer, query }) => getReportStatus(services, { viewer, ...query }),
  },
];
