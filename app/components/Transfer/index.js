export { default as OfferForm } from './OfferForm';
export { default as OpenOffer } from './OpenOffer';
