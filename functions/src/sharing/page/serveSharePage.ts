import { createHash } from 'node:crypto';
import {
  COLLECTION_PATHS,
  getScheduledItems,
  runSheetItemSchema,
  type RunSheetItem,
} from '@cuelight/domain';
import { logger } from 'firebase-functions/v2';
import { onRequest, type HttpsFunction } from 'firebase-functions/v2/https';
import { getDatabase } from '../../common/firebaseAdmin';
import { readShareLink } from '../shareTokens';
import type { AppListing, SharingServices } from '../SharingServices';
import { buildAndroidAssociation, buildAppleAssociation } from './associationFiles';
import { PAGE_STYLES } from './pageStyles';
import { renderMessagePage, renderRunSheetPage } from './renderPages';

interface Page {
  status: number;
  html: string;
}

const JOIN_PATH_PATTERN = /^\/join\/([\w-]+)\/?$/;
const STYLES_HASH = createHash('sha256').update(PAGE_STYLES).digest('base64');

const ASSOCIATION_BUILDERS = new Map([
  ['/.well-known/apple-app-site-association', buildAppleAssociation],
  ['/.well-known/assetlinks.json', buildAndroidAssociation],
]);

const PAGE_HEADERS = {
  'Cache-Control': 'no-store',
  'Content-Security-Policy': `default-src 'none'; style-src 'sha256-${STYLES_HASH}'; img-src data:; base-uri 'none'; form-action 'none'; frame-ancestors 'none'`,
  // The URL is the secret, so the store links must not receive it.
  'Referrer-Policy': 'no-referrer',
  'X-Content-Type-Options': 'nosniff',
  'X-Robots-Tag': 'noindex, nofollow',
};

const MESSAGE_PAGES = {
  unknown: {
    status: 404,
    html: renderMessagePage(
      'This link doesn’t work',
      'Check that you have the whole link, or ask for it again.',
    ),
  },
  revoked: {
    status: 410,
    html: renderMessagePage(
      'This link was turned off',
      'Ask the person who sent it for a new one.',
    ),
  },
  failed: {
    status: 500,
    html: renderMessagePage('Couldn’t load the run sheet', 'Reload the page in a moment.'),
  },
} satisfies Record<string, Page>;

/** Follows the convention of the browser's first language, or 24 hours if that is not a locale. */
function prefers24HourClock(language = '*'): boolean {
  try {
    return !new Intl.DateTimeFormat(language, { hour: 'numeric' }).resolvedOptions().hour12;
  } catch {
    return true;
  }
}

async function readItems(jobId: string): Promise<RunSheetItem[]> {
  const snapshot = await getDatabase()
    .collection(COLLECTION_PATHS.items(jobId))
    .where('deleted', '==', false)
    .get();
  return snapshot.docs.map((document) => runSheetItemSchema.parse(document.data()));
}

async function buildPage(
  path: string,
  uses24HourClock: boolean,
  appListing: AppListing,
): Promise<Page> {
  const token = JOIN_PATH_PATTERN.exec(path)?.[1];
  if (!token) return MESSAGE_PAGES.unknown;
  const link = await readShareLink(token);
  if (link.status !== 'active') return MESSAGE_PAGES[link.status];

  const { job } = link;
  const html = renderRunSheetPage({
    title: job.title,
    token,
    scheduledItems: getScheduledItems(job, await readItems(job.id)),
    timeFormat: { timeZone: job.timeZone, uses24HourClock },
    now: Date.now(),
    appListing,
  });
  return { status: 200, html };
}

/** Serves the root of the share host: `/join/{token}` and the two association files. */
export function serveSharePage({ getAppListing }: SharingServices): HttpsFunction {
  return onRequest({ invoker: 'public' }, async (request, response) => {
    const buildAssociation = ASSOCIATION_BUILDERS.get(request.path);
    if (buildAssociation) {
      response.json(buildAssociation(getAppListing()));
      return;
    }
    const uses24HourClock = prefers24HourClock(request.acceptsLanguages()[0]);
    const page = await buildPage(request.path, uses24HourClock, getAppListing()).catch(
      (error: unknown) => {
        logger.error('Rendering the shared run sheet failed', error);
        return MESSAGE_PAGES.failed;
      },
    );
    response.status(page.status).set(PAGE_HEADERS).type('html').send(page.html);
  });
}
