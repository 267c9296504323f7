export { default as GuestFields } from './GuestFields';
export { default as PaymentChoices, paymentOptions } from './PaymentChoices';
