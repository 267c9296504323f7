import { searchWords } from '../../../rules/search.js';

const SHORT_FORMS = new Map([
  ['saint', 'st'],
  ['sankt', 'st'],
  ['sainte', 'ste'],
  ['fort', 'ft'],
  ['mount', 'mt'],
]);

/** A place's words as the index holds them: "U.S.A." is "usa", "Saint" "st". */
export const placeWords = text =>
  searchWords(text.replace(/\b(\w)\.(?=\w\b)/g, '$1')).map(
    word => SHORT_FORMS.get(word) ?? word,
  );

export const placeKey = text => placeWords(text).join(' ');
