export { default as InviteSheet } from './InviteSheet';
export { default as JoinQr } from './JoinQr';
export { default as Member } from './Member';
export { default as MemberSheet } from './MemberSheet';
