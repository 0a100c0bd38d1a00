import { once } from 'node:events';
import WebSocket from 'ws';

/** Opens `/events` and waits until the server has let it in or turned it away. `closed` gives the close code. */
export async function listen(server: string, token: string) {
  const socket = new WebSocket(`${server.replace('http', 'ws')}/events`);
  const events: any[] = [];
  socket.on('message', data => events.push(JSON.parse(String(data))));
  const closed = once(socket, 'close').then(([code]) => code as number);
  await once(socket, 'open');
  socket.send(JSON.stringify({ token }));
  await Promise.race([once(socket, 'message'), closed]);
  return { socket, events, closed };
}
