export { default as AddressStep } from './AddressStep';
export { default as CodeStep } from './CodeStep';
export { default as ServerStep } from './ServerStep';
export { default as Step } from './Step';
