import type { FastifyInstance } from 'fastify';

import { LINK_PATH } from '@tea/core/link/linkFormat';

/** The files by which iOS and Android let the app open this host's dose links. */
export async function appLinks(app: FastifyInstance) {
  const { IOS_APP_ID, ANDROID_PACKAGE, ANDROID_CERT_SHA256 } = app.settings;
  const publish = (name: string, content: object) =>
    app.get(`/.well-known/${name}`, { schema: { hide: true } }, async () => content);

  if (IOS_APP_ID) {
    publish('apple-app-site-association', {
      applinks: { details: [{ appIDs: [IOS_APP_ID], components: [{ '/': LINK_PATH }] }] },
    });
  }
  if (ANDROID_CERT_SHA256) {
    publish('assetlinks.json', [
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          namespace: 'android_app',
          package_name: ANDROID_PACKAGE,
          sha256_cert_fingerprints: ANDROID_CERT_SHA256,
        },
      },
    ]);
  }
}
