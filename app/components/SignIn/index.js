export { default as AddressStep } from './AddressStep';
export { default as CodeStep } from './CodeStep';
export { default as PasswordStep } from './PasswordStep';
export { default as ProofStep } from './ProofStep';
export { default as ServerStep } from './ServerStep';
export { default as Step } from './Step';
export { default as MailLinkStep } from './MailLinkStep';
