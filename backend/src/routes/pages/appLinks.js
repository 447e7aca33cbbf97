// The files with which Android and iOS verify that the app may open this server's story links.
import { z } from 'zod';
import { NotFoundError } from '../../lib/errors.js';

const APPLICATION_ID = 'com.sarsarti.app';

const assetLinksSchema = z.array(
  z.object({
    relation: z.array(z.string()),
    target: z.object({
      namespace: z.string(),
      package_name: z.string(),
      sha256_cert_fingerprints: z.array(z.string()),
    }),
  }),
);

const siteAssociationSchema = z.object({
  applinks: z.object({
    details: z.array(
      z.object({
        appIDs: z.array(z.string()),
        components: z.array(z.object({ '/': z.string() })),
      }),
    ),
  }),
});

export const appLinkRoutes = [
  {
    method: 'get',
    path: '/.well-known/assetlinks.json',
    summary: 'Get the Android App Links statement, if ANDROID_CERT_FINGERPRINTS is set',
    permission: 'anonymous',
    response: assetLinksSchema,
    handle({ settings }) {
      if (!settings.androidCertFingerprints) throw new NotFoundError('Android app association');
      const target = {
        namespace: 'android_app',
        package_name: APPLICATION_ID,
        sha256_cert_fingerprints: settings.androidCertFingerprints,
      };
      return [{ relation: ['delegate_permission/common.handle_all_urls'], target }];
    },
  },
  {
    method: 'get',
    path: '/.well-known/apple-app-site-association',
    summary: 'Get the iOS Universal Links association, if APPLE_TEAM_ID is set',
    permission: 'anonymous',
    response: siteAssociationSchema,
    handle({ settings }) {
      if (!settings.appleTeamId) throw new NotFoundError('iOS app association');
      const appIDs = [`${settings.appleTeamId}.${APPLICATION_ID}`];
      return { applinks: { details: [{ appIDs, components: [{ '/': '/s/*' }] }] } };
    },
  },
];
