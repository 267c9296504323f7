// Runs in a subprocess, and hands the server a few entries at a time.
import { readFile } from 'node:fs/promises';
import { answerCalls } from '../../../platform/subprocess.js';
import { readList } from './list.js';

let list;

answerCalls({
  async open({ file, ...input }) {
    list = await readList({ bytes: await readFile(file), ...input });
    return list.layout;
  },
  next(limit) {
    const entries = [];
    while (entries.length < limit) {
      const { done, value } = list.entries.next();
      if (done) break;
      entries.push(value);
    }
    return entries;
  },
});
