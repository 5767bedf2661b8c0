// React's development build captures a stack trace for each element, and Jest raises the limit to 100 frames.
Error.stackTraceLimit = 10;

// React reads this clock for each component, and React Native's preset makes it a mock that records every call.
performance.now = Date.now;
