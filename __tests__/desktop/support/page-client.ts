// Talks to the settings page's server with any headers, which fetch would not allow.
import { once } from 'node:events';
import { request } from 'node:http';
import { createInterface } from 'node:readline';
import { text } from 'node:stream/consumers';
import { until } from '@/__tests__/desktop/support/test-companion';

async function open({ pagePort }, path, { body, headers } = {}) {
  const method = body === undefined ? 'GET' : 'POST';
  const outgoing = request({
    host: '127.0.0.1',
    port: pagePort,
    path,
    method,
    headers,
    agent: false,
  });
  const [response] = await once(outgoing.end(body), 'response');
  return response;
}

export async function askPage(companion, path, options) {
  const response = await open(companion, path, options);
  return {
    status: response.statusCode,
    headers: response.headers,
    body: await text(response),
  };
}

export async function postAction(companion, action, input, headers) {
  const { status, body } = await askPage(companion, `/api/${action}`, {
    body: JSON.stringify(input),
    headers,
  });
  return { status, ...JSON.parse(body || '{}') };
}

/** Resolves, once the first has come, with a list of states that goes on growing. */
export async function watchPage(companion) {
  const response = await open(companion, '/api/events');
  const states = [];
  createInterface({ input: response })
    .on(
      'line',
      line => line && states.push(JSON.parse(line.slice('data:'.length))),
    )
    .on('error', () => {});
  await until(() => states.length > 0);
  return { states, leave: () => response.destroy() };
}
