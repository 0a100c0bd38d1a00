import { once } from 'node:events';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';

/** An SMS gateway on loopback. It keeps the texts that it accepts; replace `answer` to refuse or delay one. */
export async function startGateway() {
  const server = createServer(async (request, response) => {
    const query = new URL(request.url!, 'http://gateway').searchParams;
    const sms = { to: query.get('to')!, text: query.get('text')! };
    response.statusCode = await gateway.answer(sms.to);
    if (response.statusCode < 300) gateway.all.push(sms);
    response.end();
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  const gateway = {
    url: `http://127.0.0.1:${(server.address() as AddressInfo).port}/send?to={to}&text={text}`,
    all: [] as { to: string; text: string }[],
    answer: (_to: string): number | Promise<number> => 202,
    to: (phone: string): string[] =>
      gateway.all.filter(sms => sms.to === phone).map(sms => sms.text),
    stop() {
      server.closeAllConnections();
      server.close();
    },
  };
  return gateway;
}
