export { default as CheckIn } from './CheckIn';
export { default as DoorOverview } from './DoorOverview';
export { default as Doors } from './Doors';
export { default as Name } from './Name';
export { default as Profile } from './Profile';
export { default as SignIn } from './SignIn';
