import { isWallTime, wallAsUtc } from '../../../../rules/wallTime';
import { formatDayAndTime } from '../../../utils/dates';
import { TextField, binder } from '../Field';
import TimeSpan from '../TimeSpan';

function SessionFields({ row, path }) {
  const field = binder(row, path);
  return (
    <>
      <TextField {...field('title')} />
      <TimeSpan start={field('startsAt')} end={field('endsAt')} hours={1} />
      <TextField {...field('room')} />
    </>
  );
}

export const SESSION = {
  titleKey: 'title',
  Fields: SessionFields,
  describe: ({ startsAt, room }) => [
    isWallTime(startsAt) && formatDayAndTime(wallAsUtc(startsAt), 'UTC'),
    room,
  ],
};
