import type {ErrorEvent, Exception, StackFrame} from '@sentry/react-native';

// No pattern can tell a name from other words, so a report is rebuilt from
// what is known to be safe. An error's message is free text, and stays behind.

const WITHHELD = '[withheld]';

/** The bundle's name alone: a page's address would hold record ids. */
function bundleOf(filename = ''): string | undefined {
  const [name] = /[\w.-]+\.(js|bundle|jsbundle)$/.exec(filename) ?? [];
  return name && `app:///${name}`;
}

function scrubFrame(frame: StackFrame): StackFrame[] {
  const filename = bundleOf(frame.filename);
  const {function: name, lineno, colno, in_app} = frame;
  // A message with line breaks is parsed as frames, which name no bundle.
  return filename ? [{filename, function: name, lineno, colno, in_app}] : [];
}

function scrubException({type, mechanism, stacktrace}: Exception): Exception {
  return {
    type: /^\w*Error$/.test(type ?? '') ? type : 'Error',
    value: WITHHELD,
    mechanism: mechanism && {type: mechanism.type, handled: mechanism.handled},
    stacktrace: {frames: stacktrace?.frames?.flatMap(scrubFrame)},
  };
}

export function scrub(event: ErrorEvent): ErrorEvent {
  const {event_id, timestamp, level, platform, release, dist} = event;
  return {
    type: undefined,
    ...{event_id, timestamp, level, platform, release, dist},
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    tags: {os: event.tags?.os},
    exception: {values: event.exception?.values?.map(scrubException) ?? []},
  };
}
