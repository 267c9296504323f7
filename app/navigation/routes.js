// A route is `{ name, path, component, title, header? }`, where `title` is a
// translation key and `header: false` leaves the header out. A tab has `icon`.
import * as screens from '../screens';

const route = (name, path, title, rest) => ({
  name,
  path,
  title,
  component: screens[name],
  ...rest,
});
const BARE = { header: false };

export const SIGNED_OUT_ROUTES = [
  route('SignIn', 'sign-in', 'titles.signIn', BARE),
];

export const NAMELESS_ROUTES = [route('Name', 'name', 'titles.name', BARE)];

export const TAB_ROUTES = [
  route('Doors', '', 'titles.doors', { icon: 'scan' }),
  route('Profile', 'profile', 'titles.profile', { icon: 'person' }),
];

export const STACK_ROUTES = [
  route('CheckIn', 'doors/:eventId', 'titles.checkIn', BARE),
  route('DoorOverview', 'doors/:eventId/overview', 'titles.doorOverview'),
];
