// Runs in a subprocess, and hands the server a few entries at a time.
import { readFile } from 'node:fs/promises';
import { answerCalls } from '../../../platform/subprocess.js';
import { lengthOf } from './entries.js';
import { readList } from './list.js';

const CHARACTERS_PER_CALL = 500_000;

let list;

answerCalls({
  async open({ file, ...input }) {
    list = await readList({ bytes: await readFile(file), ...input });
    return list.layout;
  },
  next(limit) {
    const entries = [];
    let tickets = 0;
    let characters = 0;
    while (tickets < limit && characters < CHARACTERS_PER_CALL) {
      const { done, value } = list.entries.next();
      if (done) break;
      entries.push(value);
      tickets += value.count || 1;
      characters += lengthOf(value.answers ?? {});
    }
    return entries;
  },
});
