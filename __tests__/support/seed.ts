import { configureGlobal } from 'fast-check';

// The same cases on every run. Set TEST_SEED to explore others.
configureGlobal({ seed: Number(process.env.TEST_SEED ?? 4478) });
