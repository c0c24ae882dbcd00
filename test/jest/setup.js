import { format } from 'node:util';
import { runCleanups } from '../cleanup';

/** React Native prints this once, when react-native-modal first opens a dialog. */
const KNOWN_WARNING = /^InteractionManager has been deprecated/;

const consoleMessages = [];

// Throwing from the console methods would be swallowed by React or a `catch`.
function recordConsoleMessage(...parts) {
  const message = format(...parts);
  if (!KNOWN_WARNING.test(message)) {
    consoleMessages.push(new Error(`Unexpected console output: ${message}`));
  }
}

console.warn = recordConsoleMessage;
console.error = recordConsoleMessage;

afterEach(async () => {
  await runCleanups();
  const [firstMessage] = consoleMessages.splice(0);
  if (firstMessage) {
    throw firstMessage;
  }
});
