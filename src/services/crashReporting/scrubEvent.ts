import type { ErrorEvent, Exception, StackFrame } from '@sentry/react-native';

/** The messages of these errors consist of codes. Any other message may quote the user's data. */
const SAFE_ERROR_TYPES = ['ApiError', 'BillingError'];
const REDACTED_MESSAGE = '[redacted]';

/**
 * A stack trace starts with the message, and the parser takes a message line such as
 * "params: 1/2 hleba" for a frame. A real frame has a column or comes from native code.
 */
function isCodeFrame({ colno, platform }: StackFrame): boolean {
  return colno !== undefined || platform !== undefined;
}

function scrubException({ type, value, mechanism, stacktrace }: Exception): Exception {
  return {
    type,
    value: SAFE_ERROR_TYPES.includes(type ?? '') ? value : REDACTED_MESSAGE,
    mechanism: mechanism && { ...mechanism, data: undefined },
    stacktrace: stacktrace && { frames: stacktrace.frames?.filter(isCodeFrame) },
  };
}

/** Copies only listed fields, so that a field added by a later SDK version is dropped. */
export function scrubEvent(event: ErrorEvent): ErrorEvent {
  const { app, os, device, react_native_context } = event.contexts ?? {};
  return {
    type: undefined,
    event_id: event.event_id,
    timestamp: event.timestamp,
    level: event.level,
    platform: event.platform,
    release: event.release,
    dist: event.dist,
    environment: event.environment,
    sdk: event.sdk,
    debug_meta: event.debug_meta,
    user: event.user?.id === undefined ? undefined : { id: event.user.id },
    // A device name often contains the name of its owner.
    contexts: { app, os, device: { ...device, name: undefined }, react_native_context },
    exception: event.exception && { values: event.exception.values?.map(scrubException) },
  };
}
