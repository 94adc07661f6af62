import {expect} from 'vitest';

import {test} from '@hail/dev/testing/serverTest';

test.for([
  ['/terms', 'Terms of use'],
  ['/privacy', 'Privacy policy'],
])('serves %s as HTML titled "%s"', async ([path, title], {server}) => {
  expect(await server.api.inject(path)).toMatchObject({
    headers: {'content-type': 'text/html; charset=utf-8'},
    body: expect.stringContaining(`<title>${title}`),
  });
});

test('links to SUPPORT_EMAIL', async ({startServer}) => {
  const {api} = await startServer({environment: {SUPPORT_EMAIL: 'support@hail.example'}});

  expect((await api.inject('/privacy')).body).toContain('href="mailto:support@hail.example"');
});
