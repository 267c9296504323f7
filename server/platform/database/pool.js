import pg from 'pg';

/**
 * A pool that can be told that its database has fallen silent. Until then a
 * query would wait for as long as TCP does, and hold its event's writer up.
 */
export class Pool extends pg.Pool {
  #clients = new Set();

  #silence = null;

  constructor(options) {
    super(options);
    this.on('connect', client => this.#clients.add(client));
    this.on('remove', client => this.#clients.delete(client));
  }

  connect(done) {
    if (!this.#silence) return super.connect(done);
    return done ? done(this.#silence) : Promise.reject(this.#silence);
  }

  /** Fails what is running with `error`, and what is asked until `resume`. */
  suspend(error) {
    this.#silence = error;
    this.#clients.forEach(client => client.connection.stream.destroy(error));
  }

  resume() {
    this.#silence = null;
  }
}
