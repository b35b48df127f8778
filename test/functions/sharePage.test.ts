import { describe, expect, it } from 'vitest';
import { revokeShareLink } from '../../functions/src/sharing/revokeShareLink';
import { createId, getFunctionUrl, seedJob, type JobSeed } from '../support';

function fetchPath(path: string, language = 'en-GB'): Promise<Response> {
  return fetch(getFunctionUrl('sharePage') + path, { headers: { 'Accept-Language': language } });
}

async function seedSharedJob(seed: JobSeed = {}): Promise<{ jobId: string; path: string }> {
  const shareToken = createId();
  const items = [{ title: 'Ceremony', start: '14:00', end: '14:30', location: 'The Chapel' }];
  const { job } = await seedJob({ id: createId() }, { shareToken, items, ...seed });
  return { jobId: job.id, path: `/join/${shareToken}` };
}

async function fetchPage(seed?: JobSeed, language?: string): Promise<string> {
  const { path } = await seedSharedJob(seed);
  return (await fetchPath(path, language)).text();
}

describe('the shared run sheet', () => {
  it('shows each item with its shifted time, title and location', async () => {
    expect(await fetchPage({ shiftMinutes: 45 })).toMatch(/14:45.*15:15.*Ceremony.*The Chapel/);
  });

  it('lists an item after midnight under its own day', async () => {
    const items = [
      { title: 'Exit', start: '22:00' },
      { title: 'Pack down', start: '01:00', dayOffset: 1 },
    ];
    expect(await fetchPage({ items })).toMatch(
      /Saturday 13 March.*Exit.*Sunday 14 March.*Pack down/s,
    );
  });

  it.each([
    ['en-US', '2:00\u00A0pm'],
    ['de-DE', '14:00'],
    ['*', '14:00'],
  ])('shows times for the language %s as %s', async (language, time) => {
    expect(await fetchPage({}, language)).toContain(`>${time}<`);
  });

  it('links to the job in the app', async () => {
    const { path } = await seedSharedJob();
    expect(await (await fetchPath(path)).text()).toContain(
      `href="cuelight:/${path}">Open in Cuelight`,
    );
  });

  it('shows nothing else of the job', async () => {
    const page = await fetchPage({
      venueAddress: 'PRIVATE',
      clientDetails: { clientName: 'PRIVATE', preEventNotes: 'PRIVATE' },
      items: [
        { title: 'Vows', start: '14:00', notes: 'PRIVATE', checklist: ['PRIVATE'] },
        { title: 'PRIVATE', start: '15:00', deleted: true },
      ],
    });
    expect(page).toContain('Vows');
    expect(page).not.toContain('PRIVATE');
  });

  it('escapes every text', async () => {
    const text = '<b>Q&A</b>';
    const page = await fetchPage({ title: text, items: [{ title: text, location: text }] });
    expect(page).toContain('&lt;b&gt;Q&amp;A&lt;/b&gt;');
    expect(page).not.toContain('<b>');
  });

  it('is neither cached nor indexed, and runs no script', async () => {
    const { headers } = await fetchPath((await seedSharedJob()).path);
    expect(Object.fromEntries(headers)).toMatchObject({
      'cache-control': 'no-store',
      'x-robots-tag': 'noindex, nofollow',
      'referrer-policy': 'no-referrer',
      'content-security-policy': expect.stringContaining("default-src 'none'"),
    });
  });

  it('stops at revocation', async () => {
    const { jobId, path } = await seedSharedJob();
    await revokeShareLink({ id: jobId });
    const response = await fetchPath(path);
    expect(response.status).toBe(410);
    expect(await response.text()).not.toContain('Ceremony');
  });

  it.each(['/', '/join/', '/join/unknown'])('is not found at %s', async (path) => {
    expect((await fetchPath(path)).status).toBe(404);
  });
});

describe('the association files', () => {
  it('give the join links to the iOS app', async () => {
    expect(await (await fetchPath('/.well-known/apple-app-site-association')).json()).toEqual({
      applinks: {
        details: [{ appIDs: ['EXAMPLE123.app.cuelight.mobile'], components: [{ '/': '/join/*' }] }],
      },
    });
  });

  it('give the host to the Android app', async () => {
    expect(await (await fetchPath('/.well-known/assetlinks.json')).json()).toMatchObject([
      {
        relation: ['delegate_permission/common.handle_all_urls'],
        target: {
          package_name: 'app.cuelight.mobile',
          sha256_cert_fingerprints: [expect.any(String)],
        },
      },
    ]);
  });
});
