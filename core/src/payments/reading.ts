/** What a reader found in a payment code, or why it refused the code. */
export type Reading<Content, Fault extends string> =
  ({ok: true} & Content) | {ok: false; fault: Fault};
