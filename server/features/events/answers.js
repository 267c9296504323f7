// What the event routes send, for the OpenAPI description.
import { newEventSchema } from '../../../rules/events.js';
import { array, number, object, string } from '../../../rules/fields.js';
import {
  count,
  flag,
  listOf,
  optionalText,
  pageOf,
  text,
} from '../../platform/answerFields.js';

const degrees = () => number().nullable();

const { levels, questions } = newEventSchema.fields;

export const eventAnswer = object({
  ...newEventSchema.fields,
  id: text(),
  organizerId: text(),
  organizerName: optionalText(),
  role: optionalText(),
  places: count(),
  updatedAt: text(),
  levels: listOf({
    ...levels.innerType.fields,
    sold: count(),
    remaining: count(),
    secret: optionalText(),
  }),
  removedQuestions: array(questions.innerType),
});

const summary = {
  id: text(),
  organizerId: text(),
  title: text(),
  coverUrl: optionalText(),
  status: text(),
  venueName: string(),
  city: string(),
  startAt: text(),
  endAt: text(),
  timezone: text(),
};

export const cardsAnswer = pageOf(
  'events',
  object({
    ...summary,
    featured: flag(),
    favorite: flag(),
    lat: degrees(),
    lng: degrees(),
  }),
);

export const myEventsAnswer = pageOf(
  'events',
  object({
    ...summary,
    unlisted: flag(),
    capacity: count(),
    places: count(),
    sold: count(),
  }),
);

export const deletedAnswer = object({ deleted: flag() });

export const favoriteAnswer = object({ favorite: flag() });

export const directionsAnswer = object({
  links: object({ ios: text(), android: text(), web: text() })
    .default(null)
    .nullable(),
});

export const pinsAnswer = object({
  pins: listOf({
    lat: degrees(),
    lng: degrees(),
    count: count(),
    box: object({
      west: degrees(),
      south: degrees(),
      east: degrees(),
      north: degrees(),
    }),
  }),
});

export const placesAnswer = object({
  places: listOf({
    name: text(),
    lat: degrees(),
    lng: degrees(),
    timezone: string(),
  }),
});

export const townsAnswer = object({
  towns: listOf({ name: text(), lat: degrees(), lng: degrees() }),
});

export const salesAnswer = object({
  paid: count(),
  pending: count(),
  waived: count(),
});
