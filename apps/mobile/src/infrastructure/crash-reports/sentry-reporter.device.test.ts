import * as Sentry from '@sentry/react-native';

import { createSentryReporter } from './sentry-reporter';

const CANARY = 'zqcanary';

function createCapturingReporter(send = jest.fn(async () => ({}))) {
  const transport = () => ({ send, flush: async () => true });
  return { send, reporter: createSentryReporter({ dsn: 'https://key@127.0.0.1/1', transport }) };
}

function buildError() {
  const error = new TypeError(`Cannot save ${CANARY}`, { cause: new Error(CANARY) });
  error.stack = [
    `TypeError: ${CANARY}`,
    `    at ${CANARY} (${CANARY}.js:1:1)`,
    `    at ${CANARY} (address at index.android.bundle:1:4242)`,
  ].join('\n');
  return Object.assign(error, { body: CANARY });
}

const defaultErrorHandler = jest.fn();
ErrorUtils.setGlobalHandler(defaultErrorHandler);

afterEach(() => Sentry.close());

it('sends each error without its message, cause, stack text or extra data', async () => {
  const { reporter, send } = createCapturingReporter();
  reporter.setEnabled(true);
  Sentry.setExtra('query', CANARY);
  Sentry.setTag('thread', CANARY);
  Sentry.setUser({ id: CANARY });
  Sentry.addBreadcrumb({ message: CANARY });
  Sentry.getCurrentScope().addAttachment({ filename: `${CANARY}.jpg`, data: CANARY });
  const errors = [
    buildError(),
    Object.assign(new Error(), { name: CANARY }),
    CANARY,
    { [CANARY]: CANARY },
  ];
  errors.forEach((error) => reporter.reportError(error));
  await Sentry.flush();

  expect(send).toHaveBeenCalledTimes(errors.length);
  const payload = JSON.stringify(send.mock.calls);
  expect(payload).toMatch(/"type":"TypeError".*"colno":424\d/);
  expect(payload).not.toContain(CANARY);
});

it('sends nothing before it is enabled, or after an opt-out while an event is in progress', async () => {
  const { reporter, send } = createCapturingReporter();
  reporter.reportError(buildError());
  reporter.setEnabled(true);
  Sentry.withScope((scope) => {
    scope.addEventProcessor(async (event) => event);
    reporter.reportError(buildError());
  });
  reporter.setEnabled(false);
  reporter.reportError(buildError());
  Sentry.captureException(buildError());
  await Sentry.flush();
  expect(send).not.toHaveBeenCalled();
});

it('drops an undeliverable event without throwing or retrying', async () => {
  const { reporter, send } = createCapturingReporter(
    jest.fn().mockRejectedValue(new Error('Network request failed')),
  );
  reporter.setEnabled(true);
  reporter.reportError(buildError());
  await Sentry.flush();
  expect(send).toHaveBeenCalledTimes(1);
});

it('reports an uncaught error once after opting out and in again', async () => {
  const { reporter, send } = createCapturingReporter();
  for (const isEnabled of [true, false, true]) reporter.setEnabled(isEnabled);
  await ErrorUtils.getGlobalHandler()(buildError(), false);
  await Sentry.flush();
  expect(send).toHaveBeenCalledTimes(1);
  expect(JSON.stringify(send.mock.calls)).not.toContain(CANARY);
  expect(defaultErrorHandler).toHaveBeenCalledTimes(1);
});
