/** Crockford's base 32: nothing that reads like another character. */
export const READABLE = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
