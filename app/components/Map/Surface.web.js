export const hasOwnStreets = false;
export { default as Surface } from './LeafletSurface';
