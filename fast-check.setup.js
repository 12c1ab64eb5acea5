import * as fc from "fast-check";

// One seed, so that a property fails on every machine or on none.
fc.configureGlobal({ seed: 20270107 });
