import type { ErrorEvent, StackFrame } from '@sentry/react-native';

// Any string of an event can contain journal text, so none is copied unless it is listed here.
const ALLOWED_ERROR_TYPES = [
  'Error',
  'TypeError',
  'RangeError',
  'ReferenceError',
  'SyntaxError',
  'TimeoutError',
  'ZodError',
  'CloudError',
  'ImageDecodingError',
  'UnsupportedSchemaVersionError',
];
const BUNDLE_FILE_NAMES = ['app:///main.jsbundle', 'app:///index.android.bundle'];

/** Keeps the position in the bundle. The source map restores the function and file names. */
function scrubFrame({ filename = '', lineno, colno }: StackFrame): StackFrame[] {
  return BUNDLE_FILE_NAMES.includes(filename) ? [{ filename, lineno, colno, in_app: true }] : [];
}

/** Builds a new event from the allowed fields of `event`. Messages are never included. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    platform: 'javascript',
    level: event.level === 'fatal' ? 'fatal' : 'error',
    release: event.release,
    exception: {
      values: event.exception?.values?.map(({ type, stacktrace, mechanism }) => ({
        type: ALLOWED_ERROR_TYPES.find((allowedType) => allowedType === type) ?? 'Error',
        mechanism: { type: 'generic', handled: mechanism?.handled !== false },
        stacktrace: { frames: stacktrace?.frames?.flatMap(scrubFrame) },
      })),
    },
  };
}
