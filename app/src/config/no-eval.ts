// Zod probes for `new Function`, which the web build's CSP forbids and Hermes
// runs slowly. Its global setting is used so that start-up need not load it.
Object.assign(globalThis, {__zod_globalConfig: {jitless: true}});
