import { expect, test } from 'vitest';

import { useTestServer } from '#testing';

const server = useTestServer();
const search = async (q) =>
  (await server.guest.get(`/locations/search?q=${encodeURIComponent(q)}`)).body.items;
const under = async ({ id }) =>
  (await server.guest.get(`/locations?parent_id=${id}`)).body.items.map(({ name }) => name);

test.each([
  ['Čengić Vila', ['cengic', 'Čengić', 'Ченгић', 'vila cengic']],
  ['Međugorje', ['medjugorje', 'Međugorje']],
  ['Gradiška', ['bosanska gradiska']],
  ['Centar', ['centar banja luka']],
])('%s is found however it is typed', async (name, spellings) => {
  for (const typed of spellings) expect((await search(typed))[0].name).toBe(name);
});

test('the picker does not ask twice where city and municipality share a name', async () => {
  expect((await search('tuzla')).filter(({ name }) => name === 'Tuzla')).toHaveLength(1);
  expect(await under((await search('tuzla'))[0])).toContain('Slatina');
  expect(await under((await search('sarajevo'))[0])).toEqual(
    expect.arrayContaining(['Novo Sarajevo', 'Ilidža']),
  );
});

test.each([
  [43.8512, 18.3946, ['Grbavica', 'Novo Sarajevo', 'Sarajevo']],
  [42.923, 17.616, ['Neum']],
  [45.143, 17.993, ['Brod']],
  [45.146, 17.252, ['Gradiška']],
])('a pin at %s, %s is in %s', async (lat, lng, names) => {
  const { body } = await server.guest.get(`/locations/at?lat=${lat}&lng=${lng}`);
  expect([body.name, ...body.within]).toEqual(names);
});

test('a pin abroad is refused', async () => {
  expect((await server.guest.get('/locations/at?lat=45.815&lng=15.982')).body.error.code).toBe(
    'outside_country',
  );
});
