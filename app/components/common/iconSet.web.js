import createIconSet from '@expo/vector-icons/createIconSet';
// scripts/subsetIcons.js makes these from Ionicons, before each web build.
import glyphs from '../../generated/icons.json';
import font from '../../generated/icons.ttf';

export const Ionicons = createIconSet(glyphs, 'ionicons', font);
