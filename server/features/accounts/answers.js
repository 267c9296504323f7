// What the routes answer, for the OpenAPI description.
import { LOCALES } from '../../../rules/accounts.js';
import { array, boolean, object, string } from '../../../rules/fields.js';

const orNull = () => string().nullable().defined();

export const USER = object({
  id: string().required(),
  displayName: string().defined(),
  email: orNull(),
  photoUrl: orNull(),
  isOrganizer: boolean().required(),
  trusted: boolean().required(),
  locale: string().oneOf(LOCALES).required(),
  localeChosen: boolean().required(),
  pushToken: orNull(),
  createdAt: string().required(),
  deletionRequestedAt: orNull(),
});

export const CODE_SENT = object({ mailed: boolean().required() });

export const SIGNED_IN = object({
  token: string().required(),
  user: USER.required(),
});

export const PROVIDER_ANSWER = object({
  token: string(),
  user: USER,
  unprovenEmail: string(),
});

export const PASSWORD_STATE = object({ isSet: boolean().required() });

export const CONFIG = object({
  demo: boolean().required(),
  providers: array(
    object({
      name: string().required(),
      clientId: string().required(),
      appClientIds: object({ ios: string(), android: string() }),
      tokenEndpoint: string(),
      authorizationEndpoint: string().required(),
    }),
  ).required(),
  publicUrl: string().required(),
  mail: boolean().required(),
  mapTilesUrl: orNull(),
  mapTilesCredit: orNull(),
});
