import fc from 'fast-check';

// One seed for every property test, so that a failure repeats. FC_SEED tries others.
fc.configureGlobal({ seed: Number(process.env.FC_SEED ?? 20_140_701) });
