import {bigint, customType, timestamp} from 'drizzle-orm/pg-core';

export const instantColumn = () => timestamp({withTimezone: true});

export const centsColumn = () => bigint({mode: 'number'});

export const bytesColumn = customType<{data: Uint8Array}>({
  dataType: () => 'bytea',
});
