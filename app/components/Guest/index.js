export { default as GuestFields } from './GuestFields';
export { default as LabelledChoices } from './LabelledChoices';
export { default as PaymentChoices, paymentOptions } from './PaymentChoices';
