import { configure } from "@testing-library/react-native";

// There is no second runtime here. This is the library's own stand-in for it.
jest.mock("react-native-worklets", () => jest.requireActual("react-native-worklets/src/mock"));

// Node has these and Hermes does not, so code that needs one must fail here too.
delete Array.prototype.toSorted;
delete globalThis.crypto;
for (const name of ["Segmenter", "PluralRules", "RelativeTimeFormat", "ListFormat", "DisplayNames", "Locale"]) {
  delete Intl[name];
}

// Reads from SQLite and the timers of the tab bar and of lists land between a test's steps, as they do on a phone, and
// tests wait for the results with findBy. Testing Library turns this on for as long as each of its own steps runs.
beforeEach(() => {
  globalThis.IS_REACT_ACT_ENVIRONMENT = false;
});

// A test that passes never waits this long; a busy machine may need it.
configure({ asyncUtilTimeout: 20_000 });
