import { de } from './de';
import { en } from './en';
import { pl } from './pl';
import { uk } from './uk';

export const resources = { en, uk, pl, de };
