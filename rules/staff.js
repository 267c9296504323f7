import { email, object } from './fields.js';

export const invitationSchema = object({ email: email().required() });
