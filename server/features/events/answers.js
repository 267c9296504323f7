// What the event routes send, for the OpenAPI description.
import { newEventSchema } from '../../../rules/events.js';
import {
  array,
  boolean,
  number,
  object,
  string,
} from '../../../rules/fields.js';

const word = () => string().required();
const count = () => number().integer().required();
const flag = () => boolean().required();
const degrees = () => number().nullable();
const listOf = shape => array(object(shape)).required();
const pageOf = shape =>
  object({ events: listOf(shape), cursor: string().nullable() });

const { levels, questions } = newEventSchema.fields;

export const eventAnswer = object({
  ...newEventSchema.fields,
  id: word(),
  organizerId: word(),
  organizerName: string().nullable(),
  role: string().nullable(),
  places: count(),
  updatedAt: word(),
  levels: listOf({
    ...levels.innerType.fields,
    sold: count(),
    remaining: count(),
    secret: string().nullable(),
  }),
  removedQuestions: array(questions.innerType),
});

const summary = {
  id: word(),
  organizerId: word(),
  title: word(),
  coverUrl: string().nullable(),
  status: word(),
  venueName: string(),
  city: string(),
  startAt: word(),
  endAt: word(),
  timezone: word(),
};

export const cardsAnswer = pageOf({
  ...summary,
  featured: flag(),
  favorite: flag(),
  lat: degrees(),
  lng: degrees(),
});

export const myEventsAnswer = pageOf({
  ...summary,
  unlisted: flag(),
  capacity: count(),
  places: count(),
  sold: count(),
});

export const deletedAnswer = object({ deleted: flag() });

export const favoriteAnswer = object({ favorite: flag() });

export const directionsAnswer = object({
  links: object({ ios: word(), android: word(), web: word() })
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
    name: word(),
    lat: degrees(),
    lng: degrees(),
    timezone: string(),
  }),
});

export const townsAnswer = object({
  towns: listOf({ name: word(), lat: degrees(), lng: degrees() }),
});

export const salesAnswer = object({
  paid: count(),
  pending: count(),
  waived: count(),
});
