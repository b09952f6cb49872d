// Off the bundle's own stack frame. Libraries throw and catch as they load, and with
// DevTools or Playwright attached V8 would parse the whole bundle again to locate that frame.
queueMicrotask(() => require('expo-router/entry'));
