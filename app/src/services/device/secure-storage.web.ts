import {openSealedDatabase} from './sealed-database.web';
import type {TextStorage} from './storage';

export const secureStorage: TextStorage = openSealedDatabase('guiche-session');
