import fc from 'fast-check';

const fuzzMs = Number(process.env.RIBBONBOOK_FUZZ_SECONDS ?? 0) * 1000;

if (fuzzMs > 0) {
  fc.configureGlobal({ numRuns: Number.POSITIVE_INFINITY });
  fc.installGlobalPlugin(fc.interruptAfterTimeLimit(fuzzMs));
  jest.setTimeout(fuzzMs + 120_000);
} else {
  fc.configureGlobal({ seed: 20_260_214 });
}
