import { LRUCache } from 'lru-cache';

const MAX_CALLERS = 50_000;

/**
 * A store for @fastify/rate-limit. Its own keeps counting in one window until a
 * clock that ran fast has been caught up with, and so locks callers out.
 */
export class RateCounts {
  #windows;

  incr(key, done, windowMs) {
    this.#windows ??= new LRUCache({ max: MAX_CALLERS });
    const now = Date.now();
    let window = this.#windows.get(key);
    if (!window || Math.abs(now - window.startedAt) >= windowMs) {
      window = { startedAt: now, count: 0 };
      this.#windows.set(key, window);
    }
    window.count += 1;
    done(null, {
      current: window.count,
      ttl: window.startedAt + windowMs - now,
    });
  }

  child() {
    return new this.constructor();
  }
}
