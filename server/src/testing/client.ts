import sharp from 'sharp';

/** A plain HTTP client, as an outside program would write it. Each call gives `{status, body, headers}`. */
export function clientOf(origin, token = undefined) {
  async function send(method, path, body = undefined, headers = {}) {
    const isJson = body !== undefined && !(body instanceof FormData);
    const response = await fetch(`${origin}${path.startsWith('/api/') ? '' : '/api'}${path}`, {
      method,
      body: isJson ? JSON.stringify(body) : body,
      headers: {
        ...(token && { authorization: `Bearer ${token}` }),
        ...(isJson && { 'content-type': 'application/json' }),
        ...headers,
      },
    });
    const answersJson = response.headers.get('content-type')?.includes('json');
    return {
      status: response.status,
      headers: response.headers,
      body: answersJson ? await response.json() : Buffer.from(await response.arrayBuffer()),
    };
  }
  const client = {
    token,
    get: (path, headers?) => send('GET', path, undefined, headers),
    post: (path, body?, headers?) => send('POST', path, body, headers),
    put: (path, body?) => send('PUT', path, body),
    patch: (path, body) => send('PATCH', path, body),
    delete: (path) => send('DELETE', path),
    upload(path, bytes, name = 'file', headers = {}) {
      const form = new FormData();
      form.append('file', new Blob([bytes]), name);
      return send('POST', path, form, headers);
    },
    /** Posts a 55 m² flat in Grbavica for 150,000 KM, with `fields` changed. */
    async postListing(fields = {}, headers = {}) {
      const photos = fields.photos ?? [
        (await client.upload('/media', await plainPhoto())).body.url,
      ];
      const flat = {
        deal: 'sale',
        type: 'flat',
        ...GRBAVICA,
        area_m2: 55,
        price_bam: 150_000,
        status: 'active',
      };
      return send('POST', '/listings', { ...flat, photos, ...fields }, headers);
    },
  };
  return client;
}

/** Signs in to a demo server. */
export async function signIn(origin, email) {
  const { body } = await clientOf(origin).post('/auth/verify', { email, code: '000000' });
  return { ...clientOf(origin, body.token), user: body.user };
}

export const GRBAVICA = { lat: 43.851, lng: 18.395 };

export function plainPhoto({ width = 600, height = 400, colour = '#7a9cc6' } = {}) {
  return sharp({ create: { width, height, channels: 3, background: colour } })
    .jpeg()
    .toBuffer();
}
