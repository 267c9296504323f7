import { seedTickets } from './seed.js';
import { openSocket } from './socket.js';
import { openSale } from './tickets.js';

/** An event (see `openSale`), and short ways to put people in its group. */
export async function seedChat(t, server, eventFields) {
  const sale = await openSale(server, eventFields);
  const groupId = sale.event.id;

  /** A new user who holds a `ticket`. */
  async function holder(displayName = 'Ada') {
    const person = await server.newUser({ displayName });
    const [ticket] = await seedTickets(server.services, sale.event.plain, [
      { name: displayName, email: person.user.email },
    ]);
    return { ...person, ticket };
  }

  /** A socket that has joined. `say` gives the server's answer to a message. */
  async function connect(person, { url = server.url, id = groupId } = {}) {
    const line = await openSocket(t, url, person);
    line.send({ type: 'join', groupId: id });
    const joined = await line.next();
    async function say(body, fields) {
      line.send({ type: 'message', groupId: id, body, ...fields });
      for (;;) {
        const answer = await line.next();
        if (answer.type !== 'message' || answer.body === body.trim()) {
          return answer;
        }
      }
    }
    return { ...line, joined, say };
  }

  return {
    ...sale,
    groupId,
    holder,
    connect,
    async bodies(id = groupId) {
      const stored = await sale.rows('messages', { groupId: id });
      return stored.sort((a, b) => a.seq - b.seq).map(({ body }) => body);
    },
  };
}
