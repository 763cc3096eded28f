interface StackFrame {
  filename?: string;
}

interface MonitoringEvent {
  contexts?: { trace?: object };
  tags?: object;
  spans?: object[];
  exception?: { values?: { type?: string; stacktrace?: { frames?: StackFrame[] }; mechanism?: object }[] };
}

const EVENT_KEYS = [
  'event_id',
  'type',
  'level',
  'platform',
  'timestamp',
  'start_timestamp',
  'transaction',
  'measurements',
  'release',
  'dist',
  'environment',
  'sdk',
  'debug_meta',
];
const TAG_KEYS = ['source', 'errorCode'];
const SPAN_KEYS = ['trace_id', 'span_id', 'parent_span_id', 'op', 'status', 'start_timestamp', 'timestamp'];
const FRAME_KEYS = ['filename', 'function', 'lineno', 'colno', 'in_app'];

// A browser reports the page's URL, which can hold a token, as the file of a frame without a source.
const SOURCE_FILE_PATTERN = /^node:|\.([cm]?js|tsx?|bundle|jsbundle)$/;

function pickKeys(source: object | undefined, keys: string[]): object {
  return Object.fromEntries(Object.entries(source ?? {}).filter(([key]) => keys.includes(key)));
}

function scrubFrames(frames: StackFrame[] = []): object[] {
  return frames
    .filter(({ filename = '' }) => SOURCE_FILE_PATTERN.test(filename))
    .map((frame) => pickKeys(frame, FRAME_KEYS));
}

/**
 * Reduces a Sentry event to an allowlist: error types, code locations, screen or route names and
 * timings. Error messages are dropped, because no filter can recognize every name that they quote.
 */
export function scrubMonitoringEvent<Event extends MonitoringEvent>(event: Event): Event {
  const exceptions = event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
    type,
    mechanism: pickKeys(mechanism, ['type', 'handled']),
    stacktrace: { frames: scrubFrames(stacktrace?.frames) },
  }));
  return {
    ...pickKeys(event, EVENT_KEYS),
    tags: pickKeys(event.tags, TAG_KEYS),
    contexts: { trace: pickKeys(event.contexts?.trace, SPAN_KEYS) },
    spans: event.spans?.map((span) => pickKeys(span, SPAN_KEYS)),
    exception: exceptions && { values: exceptions },
  } as Event;
}
