// What the routes answer, for the OpenAPI description.
import { LOCALES } from '../../../rules/accounts.js';
import { array, object, string } from '../../../rules/fields.js';
import { flag, text, textOrNull } from '../../platform/answerFields.js';

export const USER = object({
  id: text(),
  displayName: text(),
  email: textOrNull(),
  photoUrl: textOrNull(),
  isOrganizer: flag(),
  trusted: flag(),
  locale: string().oneOf(LOCALES).required(),
  localeChosen: flag(),
  pushToken: textOrNull(),
  createdAt: text(),
  deletionRequestedAt: textOrNull(),
});

export const CODE_SENT = object({ mailed: flag() });

export const SIGNED_IN = object({
  token: text(),
  user: USER.required(),
});

export const PROVIDER_ANSWER = object({
  token: string(),
  user: USER,
  unprovenEmail: string(),
});

export const PASSWORD_STATE = object({ isSet: flag() });

export const CONFIG = object({
  demo: flag(),
  providers: array(
    object({
      name: text(),
      clientId: text(),
      appClientIds: object({ ios: string(), android: string() }),
      tokenEndpoint: string(),
      authorizationEndpoint: text(),
    }),
  ).required(),
  publicUrl: text(),
  mail: flag(),
  mapTilesUrl: textOrNull(),
  mapTilesCredit: textOrNull(),
});
