import { once } from 'node:events';
import { createServer, type IncomingMessage, type Server, type ServerResponse } from 'node:http';
import type { AddressInfo } from 'node:net';

import { createScriptPageService } from './createScriptPageService';
import { JAVASCRIPT_SHELL_PAGE } from '../../../dev/samples/createSamplePage';
import { MAX_PAGE_BYTES } from '../../domain/limits';

const CODE = '2TEST0BCDFGHJKMNP2';
const SHORT_TIMEOUT_MS = 50;
const servers: Server[] = [];

/** Starts a loopback server, with a service that allows only that server. */
async function startStub(
  handleRequest: (response: ServerResponse, path?: string) => void,
  timeoutMs?: number,
) {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handleRequest(response, request.url);
  });
  servers.push(server);
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const baseUrl = `http://127.0.0.1:${(server.address() as AddressInfo).port}/`;
  const { fetchPage } = createScriptPageService({
    isLinkAllowed: link => link.startsWith(baseUrl),
    timeoutMs,
  });
  return { link: `${baseUrl}scripts/${CODE}`, fetchPage, requests };
}

afterEach(() => {
  servers.splice(0).forEach(server => server.close().closeAllConnections());
});

describe('createScriptPageService', () => {
  it('resolves with the page', async () => {
    const { link, fetchPage } = await startStub(response => response.end('<p>Dr Zoë Sample</p>'));

    await expect(fetchPage(link)).resolves.toBe('<p>Dr Zoë Sample</p>');
  });

  it('asks for no cookies and no caching', async () => {
    const fetchSpy = jest.spyOn(globalThis, 'fetch');
    const { link, fetchPage } = await startStub(response => response.end());

    await fetchPage(link);

    expect(fetchSpy.mock.lastCall?.[1]).toMatchObject({
      credentials: 'omit',
      headers: { 'Cache-Control': 'no-store' },
    });
    fetchSpy.mockRestore();
  });

  it('does not request the scripts of an empty JavaScript shell', async () => {
    const { link, fetchPage, requests } = await startStub(response =>
      response.end(JAVASCRIPT_SHELL_PAGE),
    );

    await fetchPage(link);

    expect(requests.map(request => request.url)).toEqual([`/scripts/${CODE}`]);
  });

  it.each([404, 500])('rejects status %d without retrying', async status => {
    const { link, fetchPage, requests } = await startStub(response =>
      response.writeHead(status).end(),
    );

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'httpStatus' });
    expect(requests).toHaveLength(1);
  });

  it('times out when no response arrives', async () => {
    const { link, fetchPage } = await startStub(() => {}, SHORT_TIMEOUT_MS);

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('times out when the body stalls', async () => {
    const { link, fetchPage } = await startStub(
      response => response.write('<p>'),
      SHORT_TIMEOUT_MS,
    );

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'timeout' });
  });

  it('reports a dropped connection as a network error', async () => {
    const { link, fetchPage } = await startStub(response => response.destroy());

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'network' });
  });

  it('follows a redirect on the allowed host', async () => {
    const { link, fetchPage } = await startStub((response, path) =>
      path === '/moved'
        ? response.end('moved')
        : response.writeHead(302, { Location: '/moved' }).end(),
    );

    await expect(fetchPage(link)).resolves.toBe('moved');
  });

  it('rejects a redirect to a host that is not allowed', async () => {
    const otherStub = await startStub(response => response.end('other'));
    const { link, fetchPage } = await startStub(response =>
      response.writeHead(302, { Location: otherStub.link }).end(),
    );

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'hostNotAllowed' });
  });

  it('rejects a redirect whose Location was removed by the Android interceptor', async () => {
    const { link, fetchPage } = await startStub(response => response.writeHead(302).end());

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'hostNotAllowed' });
  });

  it('sends no request for a link that is not allowed', async () => {
    const otherStub = await startStub(response => response.end());
    const { fetchPage } = await startStub(response => response.end());

    await expect(fetchPage(otherStub.link)).rejects.toMatchObject({ code: 'hostNotAllowed' });
    expect(otherStub.requests).toEqual([]);
  });

  it('rejects an oversized Content-Length without waiting for the body', async () => {
    const { link, fetchPage } = await startStub(response =>
      response.writeHead(200, { 'Content-Length': MAX_PAGE_BYTES + 1 }).write('<p>'),
    );

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'pageTooLarge' });
  });

  it('rejects an oversized page that declares no length', async () => {
    const { link, fetchPage } = await startStub(response =>
      response
        .writeHead(200, { 'Transfer-Encoding': 'chunked' })
        .end('a'.repeat(MAX_PAGE_BYTES + 1)),
    );

    await expect(fetchPage(link)).rejects.toMatchObject({ code: 'pageTooLarge' });
  });
});
